import { sealCodes } from '../../src/core/codes/codes';
import { aboutHomeSetting, aboutLimits } from '../../src/core/guide/aboutHome';
import { saveItem } from '../../src/core/home/items';
import { savePin } from '../../src/core/home/pins';
import { deleteItems } from '../../src/core/home/recentlyDeleted';
import { saveRoom } from '../../src/core/home/rooms';
import { writeSetting } from '../../src/core/home/settings';
import { limits } from '../../src/core/limits';
import { ok, valueOf } from '../../src/core/outcome';

/** Wide letters, with one word too long for any line. */
export const longest = (length: number) =>
  `${'W'.repeat(Math.min(length, 40))}${' wmw mwmmwm'.repeat(length)}`.slice(0, length - 1) + 'w';

/** Adds a room, items, a pin and a contact in which every text is as long as it may be. */
export async function addLongestTexts(store) {
  const sealed = valueOf(await sealCodes(store, new Map([['longest', 'W'.repeat(limits.code)]])));
  const added = await store.change((edit) => {
    const { photos } = edit.home.rooms.get('basement');
    const name = longest(limits.itemName);
    const whereText = longest(limits.whereText);
    const roomId = 'longest-room';
    const reminder = {
      task: longest(40),
      every: 3,
      unit: 'month',
      startDay: '2020-01-31',
      dueDay: '2020-04-30',
    };
    valueOf(saveRoom(edit, { id: roomId, name: longest(limits.roomName), photos }));
    valueOf(
      saveItem(edit, {
        id: 'longest',
        name,
        whereText,
        roomId,
        note: longest(limits.note),
        alsoCalled: longest(limits.alsoCalled),
        code: sealed.get('longest'),
        favourite: true,
        reminder,
        earlierPlaces: [
          { whereText, roomName: name, containerName: '', lentTo: '', until: edit.now },
        ],
      }),
    );
    valueOf(saveItem(edit, { id: 'inside', name, containerId: 'longest' }));
    valueOf(saveItem(edit, { id: 'lent', name, lentTo: longest(limits.lentTo) }));
    valueOf(saveItem(edit, { id: 'deleted', name }));
    valueOf(deleteItems(edit, ['deleted']));
    const spot = { viewId: photos[0].id, x: 1, y: 0, z: null, label: longest(limits.pinLabel) };
    valueOf(savePin(edit, { id: 'longest-pin', roomId, itemId: 'longest', ...spot }));
    // Saved long ago, so that the walk-through has something to ask about.
    edit.put('items', { ...edit.home.items.get('longest'), createdAt: '2020-01-01T00:00:00.000Z' });
    const about = store.setting(aboutHomeSetting);
    const contact = {
      id: 'longest',
      name: longest(aboutLimits.name),
      role: longest(aboutLimits.role),
      phone: '5'.repeat(aboutLimits.phone),
    };
    const contacts = [...about.contacts, contact];
    return ok(writeSetting(edit, aboutHomeSetting, { ...about, contacts }));
  });
  valueOf(added);
}

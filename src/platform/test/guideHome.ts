// Builds homes for the guide's tests, and reads their guides back.
import { sealCodes } from '../../core/codes/codes';
import { passScreenLock } from '../../core/codes/gate';
import { guideChoicesSetting, type GuideChoices } from '../../core/guide/choices';
import { writeGuide } from '../../core/guide/writeGuide';
import { saveItem, type ItemFields } from '../../core/home/items';
import { storePhoto } from '../../core/home/photos';
import { saveRoom, type RoomInput } from '../../core/home/rooms';
import type { HomeStore } from '../../core/home/store';
import { guideWording } from '../../strings/guidePaper';
import { createStrings } from '../../strings/i18n';
import { readPdf } from './readPdf';
import { must, testPhoto } from './testDevice';

export const wording = guideWording(createStrings('en-US').t);

export const guidePath = 'cache/guide.pdf';

/** The item's id is its name, unless it is given one. */
export async function addItem(
  store: HomeStore,
  name: string,
  { code, id = name, ...fields }: Partial<ItemFields> & { id?: string; code?: string } = {},
) {
  const sealed = code ? must(await sealCodes(store, new Map([[id, code]]))).get(id) : undefined;
  must(await store.change((edit) => saveItem(edit, { id, name, code: sealed, ...fields })));
}

export async function addRoom(store: HomeStore, name: string, fields: Partial<RoomInput> = {}) {
  must(await store.change((edit) => saveRoom(edit, { id: name, name, ...fields })));
}

export async function photo(store: HomeStore, colour = 'teal', width = 80, height = 60) {
  return must(await storePhoto(store, testPhoto(colour, width, height)));
}

type Options = Partial<GuideChoices> & { codes?: boolean; password?: string };

export async function makeGuide(store: HomeStore, options: Options = {}) {
  const { codes, password, ...choices } = options;
  must(await store.set(guideChoicesSetting, { ...guideChoicesSetting.fallback, ...choices }));
  const codesPass = codes ? must(await passScreenLock(store, '')) : undefined;
  const made = must(await writeGuide(store, guidePath, { wording, codesPass, password }));
  const bytes = await store.device.files.read(guidePath);
  return { ...made, ...(await readPdf(bytes, password)), bytes };
}

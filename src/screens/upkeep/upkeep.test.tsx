import { act, screen, waitFor } from '@testing-library/react-native';
import { saveItem } from '../../core/home/items';
import { NoSpaceError, ok } from '../../core/outcome';
import { launch, press, see, type } from '../../platform/test/testApp';
import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';

const day = 24 * 60 * 60 * 1000;

/** Opens a filter's detail, as the QR code on its label does. */
async function scanLabel() {
  const device = testDevice();
  const store = await openStore(device);
  const filter = { id: 'filter', name: 'Filter', whereText: 'Hall closet' };
  must(await store.change((edit) => saveItem(edit, filter)));
  return launch(device, device.links.toApp('item/filter'));
}

test('a move that cannot be saved keeps what was typed, and leaving erases its photo', async () => {
  const { world, files } = await scanLabel();
  await press('I moved it');
  world.photoPicks.push(ok([testPhoto()]));
  await press('Take photo');
  await screen.findByLabelText('Photo 1');
  await type('Where is it now', 'Garage shelf');
  world.beforeWrite = (what) => {
    if (what === 'commit') throw new NoSpaceError();
  };
  await press('Save');
  await see(/^Not enough space/);
  expect(screen.getByDisplayValue('Garage shelf')).toBeOnTheScreen();

  await press('Back');
  await press('Discard changes');
  await waitFor(async () => expect(await files.list('photos')).toEqual([]), { timeout: 15_000 });
});

test('a reminder goes to the share sheet, and comes due on Home while the app is open', async () => {
  const { world } = await scanLabel();
  await press('More');
  await press('Add a reminder');
  await type('What to do', 'Swap it');
  await press('Save');
  await press('Add to my calendar: Filter');
  await press('Share');
  await waitFor(() => expect(world.handedOver).toHaveLength(1));
  expect(world.handedOver[0]!.mimeType).toBe('text/calendar');
  expect(new TextDecoder().decode(world.handedOver[0]!.bytes)).toContain('SUMMARY:Filter: Swap it');

  await press('Back');
  await press('Back');
  expect(screen.queryByText('Due: Filter')).toBeNull();
  await act(async () => world.advance(91 * day));
  await see('Due: Filter');
});

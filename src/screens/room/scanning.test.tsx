import { screen } from '@testing-library/react-native';
import type { ScanProblem } from '../../core/capabilities/scanner';
import { NoSpaceError, ok, refuse } from '../../core/outcome';
import type { ScanFile } from '../../core/scan/readScan';
import { kitchenPlan, syntheticScan } from '../../core/scan/syntheticScan';
import { launch, press, see, type } from '../../platform/test/testApp';
import { openStore, testDevice } from '../../platform/test/testDevice';

/** Opens Add room on a device whose depth sensor gives these results in turn. */
async function startScanning(...results: (ScanFile | ScanProblem)[]) {
  const scan = jest.fn(async () => {
    const result = results.shift()!;
    if (typeof result === 'string') return refuse(result);
    await device.files.write('cache/room.usdz', new Uint8Array(8));
    return ok({ geometry: JSON.stringify(result), modelPath: 'cache/room.usdz' });
  });
  const device = testDevice({ scanner: { scan } });
  await launch(device, 'homeguide://add-room');
  await press(/^3D room/, 'radio');
  return { device, scan };
}

test('a scan leads to the Pin placer, and scanning again keeps the pin', async () => {
  const again = syntheticScan(kitchenPlan, { turn: 1, x: 2, y: -1, z: 5 });
  const { device, scan } = await startScanning(syntheticScan(kitchenPlan), again);
  await type('Room name', 'Kitchen');
  await press('Start scan');
  await press('Place it with buttons');
  expect(scan).toHaveBeenCalledWith({
    coaching: 'Move slowly around the edges',
    finish: 'Finish',
    cancel: 'Cancel',
  });
  await press(/^On top of the sink/);
  await press('New item');
  await type('Name', 'Tap');
  await press('Save');
  await see(/Pin 1 now marks Tap/);
  await press('Done');

  await press('Scan again');
  await screen.findByText(
    /Your pin was kept/,
    { includeHiddenElements: true },
    { timeout: 15_000 },
  );
  await screen.findByRole('button', { name: /^Pin 1, Tap, On top of the sink/ });
  const [room] = (await openStore(device)).home.rooms.values();
  expect(room?.scans).toEqual([{ id: expect.any(String), hasModel: true }]);
  expect(await device.files.list('scans')).toHaveLength(2);
});

test('a scan that is cancelled or fails saves nothing, and one that cannot be saved is kept', async () => {
  const kitchen = syntheticScan(kitchenPlan);
  const { device, scan } = await startScanning(
    'cancelled',
    'tooHot',
    'roomTooLarge',
    'lostTracking',
    'scanFailed',
    { ...kitchen, walls: [] },
    'cameraDenied',
    kitchen,
  );
  await press('Start scan');
  await see(/Type a name/);
  expect(scan).not.toHaveBeenCalled();

  await type('Room name', 'Kitchen');
  await press('Start scan');
  for (const message of [
    /too hot/,
    /too large/,
    /lost its place/,
    /did not work/,
    /no walls/,
    /Camera access is off/,
  ]) {
    await press('Start scan');
    await see(message);
  }
  await press('Open Settings');
  expect(device.world.settingsOpened).toBe(1);
  expect(await device.files.list('cache')).toEqual([]);
  expect((await openStore(device)).home.rooms.size).toBe(0);

  device.world.beforeWrite = (what) => {
    if (what === 'commit') throw new NoSpaceError();
  };
  await press('Start scan');
  await see(/Not enough space/);
  device.world.beforeWrite = () => {};
  await press('Save');
  await see('Tap the spot where the thing is.');
  expect(scan).toHaveBeenCalledTimes(8);
});

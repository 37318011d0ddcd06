import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { NoSpaceError, ok, refuse } from '../../core/outcome';
import { launch, press, see, type } from '../../platform/test/testApp';
import { openStore, testPhoto } from '../../platform/test/testDevice';

const leaveTheApp = () =>
  act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });

test('records a thing with a photo, finds it by meaning, and deletes it', async () => {
  const { world } = await launch();
  await press('Add item');
  world.photoPicks.push(ok([testPhoto()]));
  await press('Take photo');
  await type('Name', 'Stopcock');
  await type('Where is it', 'Basement, behind furnace');
  await press('Save');
  await see('Where it is');
  expect(screen.getByRole('button', { name: /^Photo 1 of Stopcock/ })).toBeOnTheScreen();

  await press('Back');
  await press('Water');
  await see('Basement, behind furnace');
  await press('Delete');
  await see('Delete “Stopcock”?');
  await press('Delete');
  await see(/Nothing saved yet/);
});

test('a code shows only after the device check, and hides on leaving the app', async () => {
  const { world } = await launch();
  await press('Add item');
  await type('Name', 'Alarm');
  await type('Code', '4471');
  await press('Save');
  await see('Where it is');

  world.lockAnswer = 'cancelled';
  await press('Show code');
  await press('Copy code');
  expect([screen.queryByText('4471'), world.copied]).toEqual([null, []]);

  world.lockAnswer = 'passed';
  await press('Show code');
  await screen.findByLabelText('Code: 4, 4, 7, 1');
  await press('Copy code');
  expect(world.copied).toEqual(['4471']);
  await leaveTheApp();
  expect(screen.queryByText('4471')).toBeNull();

  world.hasScreenLock = false;
  await press('Show code');
  await see('Set a screen lock first');
});

test('a denied camera and a full disk are explained, and what was typed is kept', async () => {
  const device = await launch();
  const { world } = device;
  await press('Add item');
  await type('Name', 'Gas meter');
  world.photoPicks.push(refuse('cameraDenied'), ok([testPhoto()]));
  await press('Take photo');
  await see('Camera access is off. You can turn it on in Settings');
  await press('Open Settings');
  expect(world.settingsOpened).toBe(1);

  world.beforeWrite = (what) => {
    if (!what.startsWith('remove')) throw new NoSpaceError();
  };
  await press('Choose photo');
  await see('Not enough space to save this photo.');
  await press('Save');
  await see(/^Not enough space to save this\./);

  world.beforeWrite = () => {};
  await press('Save');
  await see('Where it is');
  expect([...(await openStore(device)).home.items.values()]).toMatchObject([
    { name: 'Gas meter', category: 'gas' },
  ]);
});

test('a draft survives the app being closed behind the camera', async () => {
  const device = await launch();
  await press('Add item');
  await type('Name', 'Fuse box');
  await press('Take photo');
  screen.unmount();

  await launch(device);
  await press(/^Not saved yet: Fuse box/);
  expect(await screen.findByDisplayValue('Fuse box')).toBeOnTheScreen();
});

test('a link opens its screen from a cold start, but cannot fill anything in', async () => {
  await launch(undefined, 'homeguide://add?name=Planted');
  await see('Save and add another');
  expect(screen.queryByDisplayValue('Planted')).toBeNull();
  screen.unmount();

  await launch(undefined, 'homeguide://item/unknown');
  await see(/This is not in your home/);
});

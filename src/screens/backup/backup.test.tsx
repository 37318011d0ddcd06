import { rmSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { launch, press, see, type } from '../../platform/test/testApp';
import { backUp, deviceWithWords, filesUnder, furnish } from '../../platform/test/testBackup';
import { testDevice } from '../../platform/test/testDevice';
import { tabRole } from '../../ui/tabRole';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: require('react-native').View }));

test('11. Offline use: create, search and export succeed, and backup shows a failure', async () => {
  const { device, world } = await deviceWithWords();
  world.online = false;
  await launch(device);
  await press('Settings', tabRole);
  await press(/^Backup/);
  await press(/^Back up automatically/, 'switch');
  await see(/nothing to back up yet/);
  await press('Back');

  await press('Home', tabRole);
  await press('Add item');
  await type('Name', 'Stopcock');
  await type('Where is it', 'Under the sink');
  await press('Save');
  await see('Where it is');
  await press('Back');

  await press('Search your home');
  await type('Search your home', 'water');
  await see(/Under the sink/);
  await press('Back');

  await press('Guide', tabRole);
  await press('Make the guide');
  await see('Before you share');
  await press('Make the guide');
  await press('Share');
  await waitFor(() => expect(world.handedOver).toHaveLength(1));
  await press('Back');

  await press('Home', tabRole);
  await press('Backup is not working. See why');
  await see(/^Backup failed\. There is no internet connection\./);
});

test('with a synced keychain no words are asked for, and a lost photo is named', async () => {
  const old = await deviceWithWords();
  const { photo } = await furnish(old.store);
  await backUp(old.store);
  rmSync(filesUnder(old.folder).find((path) => path.includes(photo.id))!);
  await launch(testDevice({ cloud: { ...old.cloud, folder: null }, secrets: old.device.secrets }));

  await press('Restore a backup');
  await press(/2 items, 1 room, 3 pictures$/);
  await press('Restore');
  await see(/Stopcock \(1 picture\)/);
  await press('Restore the rest');
  await press(/^Basement/);
  await press(/^Stopcock/);
  await press('Show code');
  await see('hunter2-4471');
});

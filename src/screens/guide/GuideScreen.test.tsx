import { screen, waitFor } from '@testing-library/react-native';
import { aboutHomeSetting } from '../../core/guide/aboutHome';
import { addItem } from '../../platform/test/guideHome';
import { readPdf } from '../../platform/test/readPdf';
import { launch, press, see } from '../../platform/test/testApp';
import { openStore, testDevice } from '../../platform/test/testDevice';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: require('react-native').View }));

test('a guide with a code passes the screen lock, is shared, and is then removed', async () => {
  const device = testDevice();
  const store = await openStore(device);
  await addItem(store, 'Alarm panel', { code: '4471', codeInGuide: true });
  const contacts = [{ id: 'sam', name: 'Sam', role: '', phone: '555-0142' }];
  await store.set(aboutHomeSetting, { name: 'Rose Cottage', address: '', contacts });
  await launch(device, 'homeguide://guide');

  await press('Include codes', 'switch');
  await press('Make the guide');
  await see('Before you share');
  device.world.lockAnswer = 'cancelled';
  await press('Make the guide');
  expect(screen.queryByText('Your guide')).toBeNull();
  device.world.lockAnswer = 'passed';
  await press('Make the guide');
  await press('Share');

  await waitFor(() => expect(device.world.handedOver).toHaveLength(1));
  const { path, bytes } = device.world.handedOver[0]!;
  expect(path).toMatch(/\/Rose Cottage guide\.pdf$/);
  expect((await readPdf(bytes)).text).toContain('Code: 4471');

  await press('Back');
  await waitFor(async () => expect(await device.files.size(path)).toBeNull());
  expect(await screen.findByRole('switch', { name: 'Include codes' })).not.toBeChecked();

  await press(/^About this home/);
  await press('Call 555-0142, Sam');
  expect(device.world.called).toEqual(['5550142']);
});

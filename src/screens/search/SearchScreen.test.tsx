import { screen } from '@testing-library/react-native';
import { saveItems } from '../../core/home/items';
import { launch, press, see, type } from '../../platform/test/testApp';
import { must, openStore, testDevice } from '../../platform/test/testDevice';

async function deviceWithStopcock() {
  const device = testDevice();
  const store = await openStore(device);
  const stopcock = { id: 'stopcock', name: 'Stopcock', whereText: 'Under the sink' };
  must(await store.change((edit) => saveItems(edit, [stopcock])));
  return device;
}

test('a problem typed into Search leads to the thing that helps', async () => {
  await launch(await deviceWithStopcock());
  await press('Search your home');
  await see(/^Type a thing/);
  await type('Search your home', 'kayak');
  await see("No match. Try 'water', 'power' or 'keys'");
  await type('Search your home', 'a pipe has burst');
  await press(/^Stopcock, Under the sink.*May help with that/);
  expect(await screen.findByRole('heading', { name: 'Stopcock' })).toBeTruthy();
});

test('a link to a quick find with one match opens it', async () => {
  await launch(await deviceWithStopcock(), 'homeguide://find/water');
  await see('Under the sink');
  expect(screen.getByRole('heading', { name: 'Stopcock' })).toBeTruthy();
});

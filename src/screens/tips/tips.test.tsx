// The tip jar from its screen down to a fake of the store's library.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishPendingTips, giveTip, tipsSetting } from '../../core/tips/tips';
import { fakePhone, store as storeLibrary, world } from '../../platform/test/phone/fakePhone';
import { launch, press, see } from '../../platform/test/testApp';
import { openStore, testDevice } from '../../platform/test/testDevice';

const small = 'app.homeguide.tip.small';
const day = 24 * 60 * 60 * 1000;

let device;
beforeEach(() => void (device = testDevice({ tipStore: fakePhone().tipStore })));

async function tip(answer: string | null) {
  const store = await openStore(device);
  world.answer = answer;
  return { store, result: await giveTip(store, device.tipStore, 'small') };
}

test("the screen shows the store's prices, and says what became of each tip", async () => {
  world.store.fails = 'initConnection';
  await launch(device, 'homeguide://tips');
  await see(/could not reach the store/);
  world.store.fails = null;
  await press('Try again');
  await see('Large tip, 3,99 €');

  world.answer = 'network-error';
  await press('Medium tip, 2,99 €');
  expect(await screen.findByTestId('toast', { includeHiddenElements: true })).toHaveTextContent(
    /did not go through/,
  );
  expect(screen.queryByText(/last tip/)).toBeNull();

  // Two amounts at once make one tip.
  Object.assign(world, { answer: 'purchased', received: [] });
  await act(async () =>
    screen.getAllByRole('button', { name: /tip, / }).forEach((button) => fireEvent.press(button)),
  );
  await see(/Thank you/);
  await see('Your last tip was on January 6, 2027.');
  expect(world.received).toEqual([small]);

  world.answer = 'pending';
  await press('Small tip, 1,99 €');
  await see(/waiting for the store/);
});

test('a paid tip is consumed and recorded, and the store is left alone afterwards', async () => {
  const { store, result } = await tip('purchased');
  expect(result).toBe('paid');
  expect(world.store.consumed).toEqual([small]);
  expect(store.setting(tipsSetting).paid).toEqual([
    { productId: small, purchasedAt: '2027-01-06T12:00:00.000Z' },
  ]);

  await finishPendingTips(store);
  expect(world.store).toMatchObject({ visits: 1, isConnected: false });
  expect(storeLibrary.listenerCount()).toBe(0);
});

test.each([
  [null, null, 'cancelled'],
  ['purchase-error', null, 'failed'],
  ['purchased', 'requestPurchase', 'failed'],
  ['purchased', 'initConnection', 'failed'],
])('answer %s with %s failing is %s, and changes nothing', async (answer, fails, expected) => {
  world.store.fails = fails;
  const { store, result } = await tip(answer);
  expect(result).toBe(expected);
  expect(store.setting(tipsSetting)).toEqual(tipsSetting.fallback);
});

test('a pending tip is finished at a later start, once it is paid', async () => {
  expect((await tip('pending')).result).toBe('pending');
  const store = await openStore(device);
  await finishPendingTips(store);
  expect(world.store.consumed).toEqual([]);

  world.store.unfinished = [{ productId: small, purchaseState: 'purchased' }];
  await finishPendingTips(store);
  expect(world.store.consumed).toEqual([small]);
  expect(store.setting(tipsSetting)).toMatchObject({
    paid: [{ productId: small }],
    waitingSince: [],
  });
});

test('a tip that was paid but could not be finished is finished later', async () => {
  world.store.fails = 'finishTransaction';
  const { store, result } = await tip('purchased');
  expect(result).toBe('pending');
  world.store.fails = null;
  await finishPendingTips(store);
  expect(store.setting(tipsSetting).paid).toHaveLength(1);
});

test('the store is no longer asked about a tip that stays pending for two weeks', async () => {
  const { store } = await tip('pending');
  device.world.advance(14 * day - 1);
  await finishPendingTips(store);
  device.world.advance(1);
  await finishPendingTips(store);
  await finishPendingTips(store);
  expect(world.store.visits).toBe(3);
});

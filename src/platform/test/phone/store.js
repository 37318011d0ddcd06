// react-native-iap: a purchase resolves with nothing, and its result goes to a listener.
const { world, isAndroid, coded } = require('./world');

const updates = new Set();
const errors = new Set();

const listen = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

function call(name) {
  if (!world.store.isConnected) throw coded('init-connection');
  if (world.store.fails === name) throw coded('service-error');
}

module.exports = {
  listenerCount: () => updates.size + errors.size,
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    AlreadyOwned: 'already-owned',
  },
  async initConnection() {
    world.store.visits++;
    return (world.store.isConnected = world.store.fails !== 'initConnection');
  },
  endConnection: async () => void (world.store.isConnected = false),
  purchaseUpdatedListener: listen(updates),
  purchaseErrorListener: listen(errors),
  async fetchProducts({ skus }) {
    call('fetchProducts');
    return skus.map((id, index) => ({ id, displayPrice: `${index + 1},99 €` })).reverse();
  },
  async requestPurchase({ request }) {
    call('requestPurchase');
    const productId = isAndroid ? request.google.skus[0] : request.apple.sku;
    const answer = world.answer ?? 'user-cancelled';
    const isPurchase = answer === 'purchased' || (answer === 'pending' && isAndroid);
    const purchase = { productId, purchaseState: answer };
    if (isPurchase) world.store.unfinished.push(purchase);
    world.received.push(productId);
    setImmediate(() => {
      if (isPurchase) updates.forEach((listener) => listener(purchase));
      else
        errors.forEach((tell) =>
          tell({ code: answer === 'pending' ? 'deferred-payment' : answer }),
        );
    });
  },
  // An unfinished consumable is no entitlement on iOS.
  getAvailablePurchases: async () => (isAndroid ? [...world.store.unfinished] : []),
  getPendingTransactionsIOS: async () => (isAndroid ? [] : [...world.store.unfinished]),
  async finishTransaction({ purchase, isConsumable }) {
    call('finishTransaction');
    if (isAndroid && !isConsumable) return;
    world.store.unfinished = world.store.unfinished.filter((other) => other !== purchase);
    world.store.consumed.push(purchase.productId);
  },
};

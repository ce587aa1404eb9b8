import '../../support/nativeMocks';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { StorePurchase } from '../../../src/services/billing';
import { createNativeBilling } from '../../../src/services/native/billing';
import { NativeBilling } from '../../../src/specs/NativeBilling';

const REQUEST = { productId: 'pro_plus', billingAccountId: '7b0c6a52-3f0e-4a41-9f6b-0d2f5a8c1e34' };
const PURCHASE: StorePurchase = { ...REQUEST, id: 'purchase-1', productId: 'pro', proof: 'signed-transaction' };
const nativeModule = jest.mocked(NativeBilling);

function emitPurchase(): void {
  DeviceEventEmitter.emit('purchaseUpdated', PURCHASE);
}

nativeModule.onPurchaseUpdated.mockImplementation(listener =>
  DeviceEventEmitter.addListener('purchaseUpdated', listener),
);

test.each([
  ['ios', 'appStore'],
  ['android', 'googlePlay'],
] as const)('the store on %s is %s', (platform, expectedStore) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeBilling().store).toBe(expectedStore);
});

test.each([
  { nativeResult: { purchase: PURCHASE, isPending: false }, expected: { status: 'purchased', purchase: PURCHASE } },
  { nativeResult: { purchase: null, isPending: true }, expected: { status: 'pending' } },
  { nativeResult: { purchase: null, isPending: false }, expected: { status: 'cancelled' } },
])('reports a $expected.status result', async ({ nativeResult, expected }) => {
  nativeModule.buyProduct.mockResolvedValueOnce(nativeResult);

  await expect(createNativeBilling().buyProduct(REQUEST)).resolves.toEqual(expected);
});

test('rejects when the store fails', async () => {
  nativeModule.buyProduct.mockRejectedValueOnce(new Error('Play Billing failed'));

  await expect(createNativeBilling().buyProduct(REQUEST)).rejects.toThrow('Play Billing failed');
});

test.each([
  ['upgrade', true],
  ['downgrade', false],
] as const)('names the replaced purchase in a plan %s', async (mode, isUpgrade) => {
  nativeModule.buyProduct.mockResolvedValueOnce({ purchase: null, isPending: true });

  await createNativeBilling().buyProduct({ ...REQUEST, replacement: { purchase: PURCHASE, mode } });

  expect(nativeModule.buyProduct).toHaveBeenCalledWith({
    ...REQUEST,
    replacement: { purchaseId: 'purchase-1', productId: 'pro', isUpgrade },
  });
});

test('finishes a purchase by its id', async () => {
  await createNativeBilling().finishPurchase(PURCHASE);

  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('purchase-1');
});

test('delivers a purchase that the store emits as soon as updates start', () => {
  const listener = jest.fn();
  nativeModule.startPurchaseUpdates.mockImplementationOnce(emitPurchase);

  createNativeBilling().subscribeToPurchases(listener);

  expect(listener).toHaveBeenCalledWith(PURCHASE);
});

test('delivers no purchase after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeBilling().subscribeToPurchases(listener);

  unsubscribe();
  emitPurchase();

  expect(listener).not.toHaveBeenCalled();
});

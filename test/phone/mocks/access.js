import { mockNativeModule } from '../support/nativeModule';

mockNativeModule('StarkeptBilling', {
  loadOwned: async () => [{ productId: 'starkept.yearly', purchasedAt: Date.now() }],
});

mockNativeModule('StarkeptLock', {
  uptime: () => performance.now(),
  hideFromAppSwitcher: async () => {},
});

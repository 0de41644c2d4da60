import { mockNativeModule } from '../support/nativeModule';

mockNativeModule('StarkeptIntelligence', {
  availability: async () => 'phone',
  generate: async () => ({ fault: 'phone' }),
  embed: async () => ({ fault: 'downloading' }),
  tagNames: async () => [],
});

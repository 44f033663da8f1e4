import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import '../native/expoModules';
import '../native/firebase';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/lib/module/mock'),
  // The library's mock takes the runtime for the worklet.
  scheduleOnRuntime: (_runtime, worklet) => worklet(),
}));
jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/module/mock').Mock(globalThis.CanvasKit),
  // The confetti needs these hooks, which the library's mock lacks.
  useRSXformBuffer: () => ({ value: [] }),
  useTexture: () => ({ value: null }),
}));
jest.mock('react-native-nitro-modules', () => require('../native/nitroModules'));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiOrigin: process.env.API_ORIGIN, hasFirebase: true } },
}));

// Under Jest, React Navigation's stack reads this export, whose getter prints a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

// Hermes lacks this.
delete Intl.PluralRules;

setupAllComponents();

beforeEach(() => {
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
  // Responses of the real server arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('react-native').AppState.currentState = 'active';
});

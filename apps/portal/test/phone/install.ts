// Replaces the native side of the phone. Everything above it, down to XMLHttpRequest, is the app's.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { backgroundTasks } from './background';
import { camera } from './camera';
import { disk } from './disk';
import { documents, RNDocumentPicker } from './documents';
import { network, Networking } from './network';
import { NotifeeApiModule, systemTray } from './notifee';
import { resetSheets, sheetModules } from './sheets';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-background-task', () => require('./background'));
jest.mock('expo-task-manager', () => require('./background'));
jest.mock('expo-file-system', () => require('./disk'));
jest.mock('expo-image-manipulator', () => require('./image-manipulator'));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('react-native-vision-camera', () => require('./camera'));
jest.mock('react-native-webview', () => require('./webview'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
jest.mock('../../src/platform/pdf/script', () => '/* pdf.js */', { virtual: true });

// React Navigation's stack still imports InteractionManager, which React Native warns of.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

// The test renderer has no native views to number, and the bottom sheet asks for one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  findNodeHandle: () => 1,
}));

const events = { addListener() {}, removeListeners() {} };
for (const [name, module] of Object.entries({
  Networking,
  NotifeeApiModule,
  RNDocumentPicker,
  ...sheetModules,
})) {
  NativeModules[name] = { ...events, ...module };
}

if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 35 });

Object.assign(globalThis, {
  navigator: { product: 'ReactNative' },
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
});

configure({ asyncUtilTimeout: 90_000 });

beforeEach(async () => {
  for (const part of [backgroundTasks, camera, disk, documents, network, systemTray]) part.reset();
  resetSheets();
  await AsyncStorage.clear();
});

// The store keeps unused replies on timers, which would hold the process open for minutes.
const startTimer = setTimeout;
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = Object.assign((...args: Parameters<typeof setTimeout>) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
}, startTimer);
afterAll(() => timers.forEach(clearTimeout));

import AsyncStorage from '@react-native-async-storage/async-storage';

/** Makes `jest.requireActual` return new modules, which share only the device storage. */
export function restartProcess() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
}

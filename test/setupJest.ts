import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '@/locales/i18n';
import { updateClock } from '@/stores/clockStore';

import { NOW } from './factories';
import { resetStores } from './resettableZustand';

jest.mock('zustand', () => jest.requireActual('./resettableZustand').zustand);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

setUpTests();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  resetStores();
  updateClock();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { nativeServices } from '@/services/native/nativeServices';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: nativeServices }));

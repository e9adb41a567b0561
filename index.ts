import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { runBackgroundCheck } from '@/notifications/runBackgroundCheck';
import { defineBackgroundTask } from '@/services/native/nativeBackgroundTask';
import { nativeServices } from '@/services/native/nativeServices';

void preventAutoHideAsync();

defineBackgroundTask(() => runBackgroundCheck(nativeServices));
registerRootComponent(() => createElement(App, { services: nativeServices }));

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';

import { previewServices } from './previewServices';

registerRootComponent(() => createElement(App, { services: previewServices }));

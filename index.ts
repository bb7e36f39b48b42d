import { registerRootComponent } from 'expo';

import { keepAppOffline } from '@/platform/installation';

import { App } from './App';

keepAppOffline();
registerRootComponent(App);

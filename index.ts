import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

const Root = (): ReactElement => createElement(App, { services });

// App hides the splash screen once its fonts are loaded.
void preventAutoHideAsync();
registerRootComponent(Root);

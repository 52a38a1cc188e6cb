import './renameNativeViewHandler';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';

import { emulateNativeFocus } from './emulateNativeFocus';
import { createScenarioServices } from './scenarios';

const services = createScenarioServices(new URLSearchParams(location.search));

const Preview = (): ReactElement => <App services={services} />;

// Hides inactive screens, as on a device.
enableScreens();
emulateNativeFocus();
registerRootComponent(Preview);

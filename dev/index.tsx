import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { preventClippedScroll } from './preventClippedScroll';
import { createScenarioServices } from './scenarios';

const services = createScenarioServices(new URLSearchParams(location.search));

const Preview = (): ReactElement => <App services={services} />;

preventClippedScroll();
registerRootComponent(Preview);

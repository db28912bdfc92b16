import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createExpoServices } from './src/platform/expo/createExpoServices';

const platformServices = createExpoServices();

registerRootComponent(() => createElement(App, { platformServices }));

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createExpoServices } from './src/platform/expo/createExpoServices';

// The first native view, an empty safe-area provider, would otherwise hide it.
void SplashScreen.preventAutoHideAsync();

const platformServices = createExpoServices();

registerRootComponent(() => createElement(App, { platformServices, onReady: SplashScreen.hide }));

import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepAppShell } from './src/services/appShell';

registerRootComponent(App);
keepAppShell();

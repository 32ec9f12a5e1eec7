import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepAppShell } from './src/services/appShell';
// The system may load the bundle with no screen, only for a notification tap or a background check.
import './src/services/push';

registerRootComponent(App);
keepAppShell();

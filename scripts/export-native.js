// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expo } from './expo.js';

expo('export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.cache/native');

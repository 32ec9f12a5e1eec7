// Bundles the app for iOS and Android, which catches imports that only the web accepts, and
// compiles it for Hermes, which catches syntax that a phone would refuse.
import { expo } from './expo.js';

// Hermes's compiler is not shipped for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo('export', '-p', 'ios', '-p', 'android', ...bytecode, '--output-dir', '.cache/native');

// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no native SDK.
import { resolve } from 'node:path';
import { expo } from './expo';

await expo([
  ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', resolve('dist/phones')],
  // Hermes ships no compiler for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
]);

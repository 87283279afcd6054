import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo } from './steps.js';

// Bundles the app for both phones, which catches imports that only the web accepts. It needs neither platform's SDK.

const folder = mkdtempSync(path.join(tmpdir(), 'supply-bundles-'));
const platforms = ['--platform', 'ios', '--platform', 'android'];
// The bytecode compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const built = expo('Bundling for iOS and Android', ['export', ...platforms, ...bytecode, '--output-dir', folder]);
rmSync(folder, { recursive: true });
process.exitCode = built ? 0 : 1;

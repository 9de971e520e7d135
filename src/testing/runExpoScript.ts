import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs a Node script of Expo's offline. `scriptArguments` starts with the script's path. */
export function runExpoScript(scriptArguments: string[], workingDirectory = PROJECT_DIRECTORY) {
  execFileSync(process.execPath, scriptArguments, {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Runs a script that accepts `--bundle-output`, and returns the bundle's source. */
export function buildBundleSource(scriptArguments: string[]): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-'));
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  try {
    runExpoScript([...scriptArguments, '--bundle-output', bundlePath]);
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

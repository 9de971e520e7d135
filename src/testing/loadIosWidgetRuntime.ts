import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the script with which Xcode builds the widget extension's JavaScript runtime. */
function buildRuntimeSource(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  try {
    execFileSync(process.execPath, [scriptPath, PROJECT_DIRECTORY, '--bundle-output', bundlePath], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns a function that evaluates a layout in an empty context, as the widget extension does. */
export function loadIosWidgetRuntime() {
  const context = createContext({});
  runInContext(buildRuntimeSource(), context);
  return (layoutSource: string, props: object, environment: object): unknown => {
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

import { createContext, runInContext } from 'node:vm';

import { buildBundleSource, PROJECT_DIRECTORY } from './runExpoScript';

/** The script with which Xcode builds the widget extension's JavaScript runtime. */
const BUILD_SCRIPT_PATH = 'node_modules/expo-widgets/scripts/build-bundle.mjs';

/** Returns a function that evaluates a layout in an empty context, as the widget extension does. */
export function loadIosWidgetRuntime() {
  const context = createContext({});
  runInContext(buildBundleSource([BUILD_SCRIPT_PATH, PROJECT_DIRECTORY]), context);
  return (layoutSource: string, props: object, environment: object): unknown => {
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

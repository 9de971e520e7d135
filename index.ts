import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createExpoServices } from './src/platform/expo/createExpoServices';
import { installCryptoGlobal } from './src/platform/expo/installCryptoGlobal';
import { publishWidgetSnapshot } from './src/platform/expo/publishWidgetSnapshot';
import { registerWidgetTask } from './src/platform/expo/registerWidgetTask';
import { App } from './src/shell/App';

installCryptoGlobal();
registerWidgetTask();
// App hides the splash screen once the data has loaded.
void preventAutoHideAsync();

const services = createExpoServices(publishWidgetSnapshot);

registerRootComponent(() => createElement(App, { services }));

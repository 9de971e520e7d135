import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { PreviewPage } from './panel/PreviewPage';
import { PhonePreview } from './PhonePreview';
import './preview.css';

const MIN_DESKTOP_WIDTH = 760;

// On a desktop, the page embeds itself in an iframe, which gives the app a phone-size window.
const isDesktopWindow = window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH;

registerRootComponent(isDesktopWindow ? PreviewPage : PhonePreview);

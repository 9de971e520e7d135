import type { Services } from '../services';

/** Implemented by the .ios and .android files of this name. */
export declare const publishWidgetSnapshot: Services['publishWidgetSnapshot'];

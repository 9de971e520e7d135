/** Must equal the widget name in app.config.ts. */
export const WIDGET_NAME = 'TodayWidget';

/** A tap on the widget opens this URL. Its scheme must equal `scheme` in app.config.ts. */
export const WIDGET_URL = 'shiftplanner://today';

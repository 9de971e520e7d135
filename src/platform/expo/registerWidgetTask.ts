/** Only Android has a widget task. On iOS, WidgetKit advances the timeline without the app. */
export function registerWidgetTask(): void {}

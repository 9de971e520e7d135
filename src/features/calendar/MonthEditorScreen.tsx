export function MonthEditorScreen() {
  return null;
}

export function DayShiftEditorScreen() {
  return null;
}

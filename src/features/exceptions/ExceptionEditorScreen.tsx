export function ExceptionEditorScreen() {
  return null;
}

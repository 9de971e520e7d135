export function RotationEditorScreen() {
  return null;
}

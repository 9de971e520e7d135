export function CommitmentEditorScreen() {
  return null;
}

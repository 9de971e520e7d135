export function SwapScreen() {
  return null;
}

export function ExceptionsScreen() {
  return null;
}

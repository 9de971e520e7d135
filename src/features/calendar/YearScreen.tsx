export function YearScreen() {
  return null;
}

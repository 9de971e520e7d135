/** Resolves after the next frame is drawn, so that progress shows before blocking work starts. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

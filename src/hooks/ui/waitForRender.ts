/** Yields to the event loop, so that a busy indicator renders before long synchronous work. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

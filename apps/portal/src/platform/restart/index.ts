/** A phone holds all of its code, so drawing again is the whole restart. */
export function restartApp(redraw: () => void): void {
  redraw();
}

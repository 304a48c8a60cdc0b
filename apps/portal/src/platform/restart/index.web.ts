/** A browser remembers a failed `import()` until the page is loaded again. */
export function restartApp(_redraw: () => void): void {
  window.location.reload();
}

/** Where the device keeps a saved slice of the store, or another value of the app's. */
export function storageKey(name: string): string {
  return `portal.${name}`;
}

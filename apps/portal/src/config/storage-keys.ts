/** Where the device keeps a saved slice of the store, or another value of the app's. */
export function storageKey(name: string): string {
  return `portal.${name}`;
}

/** Raise it when screens come to need a field that replies saved earlier lack. Those are then read anew. */
export const READS_FORMAT = 2;

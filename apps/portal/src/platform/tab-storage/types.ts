/** Values that outlast a reload and go with the browser's tab. `null` removes one. */
export interface TabStorage {
  read: <Value>(key: string) => Value | undefined;
  write: (key: string, value: unknown) => void;
}

/** Work that the system runs now and then while the app is closed. */
export interface Background {
  /** Call it as the app's code loads, since the system may start the app for this alone. */
  define(work: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

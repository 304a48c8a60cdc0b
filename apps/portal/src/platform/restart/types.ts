export type RestartApp = (redraw: () => void) => void;

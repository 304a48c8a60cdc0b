import type { RestartApp } from './types';

/** A browser remembers a failed `import()` until the page is loaded again. */
export const restartApp: RestartApp = () => window.location.reload();

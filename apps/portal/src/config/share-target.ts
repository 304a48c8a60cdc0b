/** How the installed web app's service worker hands a shared file to the transfer form. */
export const SHARE_TARGET = {
  action: '/share',
  field: 'proof',
  cache: 'shared-proof',
  timeHeader: 'x-shared-at',
  /** Long enough to sign in, and too short to reach whoever uses the device next. */
  keptMs: 30 * 60_000,
} as const;

let wanted: string | undefined;

/** Keeps the address that a signed-out visitor asked for, to open it after their sign-in. */
export function rememberWantedPath(path: string | undefined): void {
  wanted = path;
}

export function wantedPath(): string | undefined {
  return wanted;
}

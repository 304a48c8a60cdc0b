/** Read on import, before navigation rewrites the address. A fragment never reaches a log. */
export const linkedSetupToken: string =
  new URLSearchParams(window.location.hash.slice(1)).get('token') ?? '';

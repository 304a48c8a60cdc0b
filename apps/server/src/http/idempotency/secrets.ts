/** A reply holds a secret, which is shown once, under one of these names. */
const SECRET = /^(key|token|oneTimePin)$/;

/** Deeper down, `key` and `token` are ordinary words. */
const NESTED_SECRET = /^oneTimePin$/;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && value.constructor === Object;
}

/** A copy that can be stored. Each secret is left as null. */
export function withoutSecrets(value: unknown, secret = SECRET): unknown {
  if (Array.isArray(value)) return value.map(item => withoutSecrets(item, NESTED_SECRET));
  if (!isRecord(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [
      name,
      secret.test(name) ? null : withoutSecrets(field, NESTED_SECRET),
    ]),
  );
}

/** Whether the value has a secret, or had one before it was stored. */
export function hasSecret(value: unknown, secret = SECRET): boolean {
  if (Array.isArray(value)) return value.some(item => hasSecret(item, NESTED_SECRET));
  return (
    isRecord(value) &&
    Object.entries(value).some(
      ([name, field]) => secret.test(name) || hasSecret(field, NESTED_SECRET),
    )
  );
}

/** A bank reference without case or spacing. */
export function referenceKeyOf(reference: string): string {
  return reference.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

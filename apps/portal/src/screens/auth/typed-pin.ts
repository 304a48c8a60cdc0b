let typed = '';

/** Holds a one-time PIN in memory from sign-in to its replacement, to spare typing it twice. */
export function holdTypedPin(pin: string): void {
  typed = pin;
}

/** Empty after a restart, when the form asks for the PIN instead. */
export function typedPin(): string {
  return typed;
}

/**
 * A field's `onSubmitEditing` that ignores a held key. Enter finds the customer, records the payment
 * and prints its receipt, and one long press must not do all three.
 */
export function onFreshEnter(act: () => void): (event?: { nativeEvent?: object }) => void {
  return event => {
    if (!(event?.nativeEvent as { repeat?: boolean } | undefined)?.repeat) act();
  };
}

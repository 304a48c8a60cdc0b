// What the module named by CARD_PROCESSOR provides. This file imports nothing, because it is
// shipped to operators as card-processor.d.ts.

export interface CheckoutRequest {
  /** The portal's id for the payment, a UUID. The same reference must give the same checkout. */
  reference: string;
  /** In minor units: 2500 is 25.00 when `currencyDigits` is 2. */
  amount: number;
  /** An ISO 4217 code in capitals. */
  currency: string;
  currencyDigits: number;
  /** The provider's name, for the payment sheet. */
  merchant: string;
  /** The customer's language as a BCP 47 tag, such as `en` or `es-419`. */
  language: string;
  /** Where the browser goes afterwards, whatever the outcome. Arriving there approves nothing. */
  returnUrl: string;
  /** Where the processor posts its callbacks. */
  callbackUrl: string;
}

export interface Checkout {
  /** The processor's own id for the checkout. */
  processorRef: string;
  /** The processor's payment sheet, an http or https address. */
  checkoutUrl: string;
}

export interface CheckoutKey {
  reference: string;
  /** Null when the answer to `startCheckout` never reached the portal. */
  processorRef: string | null;
}

/** Money that the processor has taken. An authorisation alone is not a capture. */
export interface Capture {
  /** The same in every report, and never used for another capture. */
  id: string;
  /** In minor units, as the processor states it. Never copy it from the request. */
  amount: number;
  currency: string;
}

export type CheckoutFailure =
  | 'declined'
  | 'insufficient_funds'
  | 'card_expired'
  | 'cancelled'
  | 'abandoned'
  | 'processor_error';

/** A checkout is `open` for as long as it can still be paid, even after a declined card. */
export type CheckoutState =
  | { state: 'open' }
  | { state: 'paid'; captures: Capture[] }
  | { state: 'failed'; reason: CheckoutFailure };

export interface Callback {
  /** Names are in lower case. */
  headers: Record<string, string | string[] | undefined>;
  /** The bytes as they arrived. */
  body: Uint8Array;
}

/**
 * A method that cannot get an answer throws, which the portal reads as unknown and never as failed.
 * The error's message is logged. `signal` aborts when the portal stops waiting.
 */
export interface CardProcessor {
  name: string;
  startCheckout(request: CheckoutRequest, signal: AbortSignal): Promise<Checkout>;
  /** The present state, or null if the processor has no such checkout. */
  lookUp(key: CheckoutKey, signal: AbortSignal): Promise<CheckoutState | null>;
  /** Asks that an open checkout be closed. For any other checkout it does nothing. */
  cancel(key: CheckoutKey, signal: AbortSignal): Promise<void>;
  /**
   * The checkouts that a callback is about, which the portal then looks up. It is empty for a
   * genuine callback about anything else, and null if the signature is missing or wrong.
   */
  readCallback(callback: Callback, signal: AbortSignal): Promise<CheckoutKey[] | null>;
  /** For a processor that announces changes other than by callback. Gives the way to stop. */
  subscribe?(onChange: (key: CheckoutKey) => void): () => void;
}

/** The module's optional `testCards` export, with which the contract test plays the customer. */
export interface TestCards {
  /** What each test checkout is for, if the account cannot take 25.99 USD. */
  price?: Pick<CheckoutRequest, 'amount' | 'currency' | 'currencyDigits'>;
  /** Finishes the checkout with a test card, and gives the callback if one can be had. */
  submit?(checkout: Checkout, card: 'approve' | 'decline'): Promise<Callback | null>;
}

export interface CardProcessorModule {
  default: CardProcessor;
  testCards?: TestCards;
}

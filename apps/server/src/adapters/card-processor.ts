// What the module named by CARD_PROCESSOR provides. This file imports nothing, because it is
// shipped to operators as card-processor.d.ts.

export type PayerDetail = 'name' | 'email' | 'phone' | 'idNumber';

export interface CheckoutRequest {
  /** The portal's id for the payment, a UUID. */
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
  /** Where the browser goes afterwards, by GET or POST. Arriving there approves nothing. */
  returnUrl: string;
  /** Where the processor posts its callbacks. */
  callbackUrl: string;
  /** What the adapter's `payerDetails` lists, and nothing else. */
  payer?: Partial<Record<PayerDetail, string>>;
}

/** Any method that gives `saved` replaces what the portal keeps for the checkout. */
export interface Saving {
  /** Up to 2,000 characters, which come back in every `CheckoutKey`. It is stored as plain text. */
  saved?: string;
}

export interface Checkout extends Saving {
  /** The processor's own id for the checkout. */
  processorRef: string;
  /** The processor's payment sheet, an http or https address. */
  checkoutUrl: string;
  /** For a sheet that is entered by a form: the fields that the browser posts to `checkoutUrl`. */
  form?: Record<string, string>;
  /** For how long the sheet can be entered, if that is under the portal's own 30 minutes. */
  expiresInSeconds?: number;
}

export interface CheckoutKey extends Saving {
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
  /** How much of it has been refunded in all, whoever asked. Pending refunds don't count. */
  refunded?: number;
  /** How much of it the card's bank has taken back in all. */
  chargedBack?: number;
}

export type CheckoutFailure =
  | 'declined'
  | 'insufficient_funds'
  | 'card_expired'
  | 'cancelled'
  | 'abandoned'
  | 'processor_error';

/**
 * A checkout is `open` for as long as it can still be paid, even after a declined card.
 * `submitted` says that a card is with the bank, so the customer is not offered Cancel.
 */
export type CheckoutState =
  | { state: 'open'; submitted?: boolean }
  | { state: 'paid'; captures: Capture[] }
  | { state: 'failed'; reason: CheckoutFailure };

export interface Callback {
  /** Names are in lower case. */
  headers: Record<string, string | string[] | undefined>;
  /** The bytes as they arrived. */
  body: Uint8Array;
  /** The query string as it arrived, without the `?`. The portal always gives it. */
  query?: string;
}

/** The payer's browser arriving at `returnUrl`. Anyone can send one, so believe none of it. */
export interface PayerReturn {
  method: 'GET' | 'POST';
  /** Without the `?`. */
  query: string;
  /** As UTF-8 text. A posted form is read with `new URLSearchParams(body)`. */
  body: string;
}

export interface RefundRequest
  extends CheckoutKey, Pick<CheckoutRequest, 'currency' | 'currencyDigits' | 'payer'> {
  /** The portal's id for the refund, a UUID. It is sent once and never again. */
  refundId: string;
  captureId: string;
  /** In minor units: the whole capture, or a part. */
  amount: number;
}

/** `refused` promises that no money moved. A `pending` refund ends when `Capture.refunded` has it. */
export type RefundAnswer = Saving &
  ({ state: 'refunded' | 'pending' } | { state: 'refused'; reason?: string });

/**
 * A method that cannot get an answer throws, which the portal reads as unknown and never as failed.
 * The error's message is logged. `signal` aborts when the portal stops waiting.
 */
export interface CardProcessor {
  name: string;
  /** The currencies that the account takes. Without it, all are offered. */
  currencies?: string[];
  /** What the customer is asked for before a checkout starts. */
  payerDetails?: PayerDetail[];
  /**
   * False for a processor that knows a checkout only by its own id. The portal then never asks
   * without a `processorRef`, and a repeated start may give a new checkout.
   */
  findsByReference?: boolean;
  /** The same reference must give the same checkout, unless `findsByReference` is false. */
  startCheckout(request: CheckoutRequest, signal: AbortSignal): Promise<Checkout>;
  /** The present state, or null if the processor has no such checkout. */
  lookUp(key: CheckoutKey, signal: AbortSignal): Promise<CheckoutState | null>;
  /**
   * Asks that an open checkout be closed. For any other checkout it does nothing.
   * Null for a processor that has no such call.
   */
  cancel: ((key: CheckoutKey, signal: AbortSignal) => Promise<void>) | null;
  /**
   * The checkouts that a callback is about, which the portal then looks up. It is empty for a
   * genuine callback about anything else, and null if the signature is missing or wrong.
   * The method is null for a processor that sends no callbacks.
   */
  readCallback: ((callback: Callback, signal: AbortSignal) => Promise<CheckoutKey[] | null>) | null;
  /**
   * For a processor that takes the money only when the merchant confirms. It is called for an open
   * checkout that is still wanted, and again if it throws. The look-up that follows decides.
   */
  confirmReturn?(
    key: CheckoutKey,
    returned: PayerReturn,
    signal: AbortSignal,
  ): Promise<Saving | void>;
  refund?(request: RefundRequest, signal: AbortSignal): Promise<RefundAnswer>;
  /** Throws if the account cannot be used, as with wrong keys. Owners are shown the message. */
  checkAccount?(signal: AbortSignal): Promise<void>;
  /** For a processor that announces changes other than by callback. Gives the way to stop. */
  subscribe?(onChange: (key: CheckoutKey) => void): () => void;
}

/** What follows a test card: the callback, or the payer's return with any callback. */
export type Submitted = Callback | { returned: PayerReturn; callback?: Callback } | null;

/** The module's optional `testCards` export, with which the contract test plays the customer. */
export interface TestCards {
  /** What each test checkout is for, if the account cannot take 25.99 USD. */
  price?: Pick<CheckoutRequest, 'amount' | 'currency' | 'currencyDigits'>;
  /** Who pays, if the account refuses made-up details. */
  payer?: CheckoutRequest['payer'];
  /** Finishes the checkout with a test card. */
  submit?(checkout: Checkout, card: 'approve' | 'decline'): Promise<Submitted>;
  /** Makes the bank take back a paid checkout's money. */
  chargeBack?(checkout: Checkout): Promise<void>;
}

export interface CardProcessorModule {
  default: CardProcessor;
  testCards?: TestCards;
}

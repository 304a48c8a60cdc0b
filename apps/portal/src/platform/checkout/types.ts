export interface CheckoutProps {
  /** The processor's payment sheet. */
  url: string;
  paymentId: string;
  /** The customer is back in the app. Only the server knows whether they paid. */
  onClose(): void;
}

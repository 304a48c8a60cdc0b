export type PaymentScreens = {
  Transfer: undefined;
  /** Both come from the query string, so either may hold any text. */
  History: { tab?: string; status?: string } | undefined;
  Payment: { id: string };
  Invoice: { id: string };
  Receipt: { id: string };
};

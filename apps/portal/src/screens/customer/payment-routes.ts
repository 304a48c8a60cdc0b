export type PaymentScreens = {
  Transfer: undefined;
  History: undefined;
  Payment: { id: string };
  Invoice: { id: string };
  Receipt: { id: string };
};

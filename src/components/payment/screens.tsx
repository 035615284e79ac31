export type PaymentParamList = {
  AddMoney: undefined;
  Confirm: undefined;
  Result: { transactionId: string };
};

export const paymentScreens = <></>;

export type BillsParamList = {
  Airtime: undefined;
  Electricity: undefined;
};

export const billsScreens = <></>;

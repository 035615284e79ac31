import { Stack } from '../../navigation/stack';
import { MonthlySummaryScreen } from './MonthlySummaryScreen';

export type HistoryParamList = { MonthlySummary: undefined };

export const historyScreens = (
  <Stack.Screen name="MonthlySummary" component={MonthlySummaryScreen} />
);

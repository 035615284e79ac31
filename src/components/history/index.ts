export { NoTransactions } from './components/NoTransactions';
export { TransactionRow } from './components/TransactionRow';
export { HistoryScreen } from './HistoryScreen';
export { historyScreens, type HistoryParamList } from './screens';

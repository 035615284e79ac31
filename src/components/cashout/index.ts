export { ActiveCashOutCard } from './components/ActiveCashOutCard';
export { cashOutScreens, type CashOutParamList } from './screens';

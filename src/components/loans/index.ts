export { DueLoanCard } from './components/DueLoanCard';
export { LoanStatusBadge } from './components/LoanStatusBadge';
export { LoansScreen } from './LoansScreen';
export { loansScreens, type LoansParamList } from './screens';

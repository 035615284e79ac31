export { RequestsCard } from './components/RequestsCard';
export { requestsScreens, type RequestsParamList } from './screens';

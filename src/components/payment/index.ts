export { paymentScreens, type PaymentParamList } from './screens';

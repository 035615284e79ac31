export { partnerScreens, type PartnerParamList } from './screens';

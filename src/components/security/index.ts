export { BiometricsRow } from './components/BiometricsRow';
export { securityScreens, type SecurityParamList } from './screens';

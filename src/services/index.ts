export { ServicesContext, useServices } from './ServicesContext';
export type * from './biometrics';
export type * from './camera';
export type * from './types';

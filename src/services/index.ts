export { ServicesContext, useServices } from './ServicesContext';
export type * from './attachmentPicker';
export type * from './biometrics';
export type * from './camera';
export type * from './notificationDisplay';
export type * from './types';

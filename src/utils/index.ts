export * from './amount';
export * from './date';
export * from './digits';
export * from './name';
export * from './phone';

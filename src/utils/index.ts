export * from './amount';
export * from './date';
export * from './dayRange';
export * from './digits';
export * from './name';
export * from './phone';
export * from './taxType';
export * from './text';

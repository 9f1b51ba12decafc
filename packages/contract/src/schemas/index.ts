export * from './billing';
export * from './cards';
export * from './fields';
export * from './requests';
export * from './users';

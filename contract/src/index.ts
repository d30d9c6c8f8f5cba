export * from './ask';
export * from './auth';
export * from './birthRules';
export * from './errors';
export { emailField } from './fields';
export * from './friends';
export * from './plans';
export * from './profile';
export * from './readings';

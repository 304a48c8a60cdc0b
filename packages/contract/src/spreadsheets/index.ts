export * from './bank-accounts';
export * from './customer-import';
export * from './deposits';
export * from './exports';
export * from './layout';
export * from './limits';
export * from './statements';

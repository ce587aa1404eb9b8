export * from './suggestions';
export * from './vocabulary';

export * from './lookup';
export * from './schema';

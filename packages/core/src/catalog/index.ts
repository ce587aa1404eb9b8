export * from './categories';
export * from './labels';
export * from './lookup';
export * from './productTraits';
export * from './schema';
export * from './searchWords';
export * from './unitPrice';

export * from './commandSchema';
export * from './defaults';
export * from './issue';
export * from './labels';
export * from './limits';
export * from './lookup';
export * from './schema';

export * from './amounts';
export * from './links';
export * from './review';
export * from './status';

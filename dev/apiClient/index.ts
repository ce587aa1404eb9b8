export * from './clients';
export * from './designs';
export * from './inbox';
export * from './orders';
export * from './quotes';
export * from './request';
export * from './teams';
export * from './users';

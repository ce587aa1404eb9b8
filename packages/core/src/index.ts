export * from './api';
export * from './catalog';
export * from './design';
export * from './entitlements';
export * from './geometry';
export * from './pricing';
export * from './templates';
export * from './units';

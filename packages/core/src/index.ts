export * from './catalog';
export * from './design';
export * from './geometry';

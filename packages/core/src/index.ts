export * from './catalog';
export * from './design';

export * from './constants';
export * from './date';
export * from './formatLength';
export * from './formatNumber';
export * from './numberText';
export * from './parseLength';

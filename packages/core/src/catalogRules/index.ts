export * from './newProduct';
export * from './priceChange';
export * from './productKinds';
export * from './requiredParts';

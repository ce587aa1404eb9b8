export * from './newProduct';
export * from './productKinds';
export * from './requiredParts';
export * from './unitPrice';

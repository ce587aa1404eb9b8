export * from './lines';
export * from './markup';
export * from './priceDesign';
export * from './settings';
export * from './settingsPatch';
export * from './totals';
export * from './validation';

export * from './elevation';
export { buildFrontIllustration } from './elevationView';
export * from './overallDrawing';
export * from './projection';
export * from './schedule';
export * from './sectionDrawing';
export * from './specifications';
export * from './svgAttributes';
export * from './types';

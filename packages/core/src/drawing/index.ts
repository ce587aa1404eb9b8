export * from './elevation';
export * from './overallDrawing';
export * from './projection';
export * from './schedule';
export * from './sectionDrawing';
export * from './specifications';
export * from './svgAttributes';
export * from './types';

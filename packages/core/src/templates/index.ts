import { GRIDDLE_COUNTER_TEMPLATE, SOCIAL_ISLAND_TEMPLATE } from './islandTemplates';
import { CORNER_NOOK_TEMPLATE, ENTERTAINER_TEMPLATE } from './lShapedTemplates';
import { CHEFS_WALL_TEMPLATE, GRILL_STATION_TEMPLATE } from './straightTemplates';
import type { DesignTemplate } from './template';
import { COURTYARD_TEMPLATE, GRAND_PAVILION_TEMPLATE } from './uShapedTemplates';

export * from './template';

export const DESIGN_TEMPLATES: DesignTemplate[] = [
  GRILL_STATION_TEMPLATE,
  CHEFS_WALL_TEMPLATE,
  ENTERTAINER_TEMPLATE,
  CORNER_NOOK_TEMPLATE,
  COURTYARD_TEMPLATE,
  GRAND_PAVILION_TEMPLATE,
  SOCIAL_ISLAND_TEMPLATE,
  GRIDDLE_COUNTER_TEMPLATE,
];

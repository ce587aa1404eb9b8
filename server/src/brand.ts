export { BRAND_COLORS } from '@patiowright/core';

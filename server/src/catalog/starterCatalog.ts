import { catalogSchema, type Catalog } from '@patiowright/core';
import colors from '../../catalog/colors.json';
import parts from '../../catalog/parts.json';
import products from '../../catalog/products.json';

/** The catalog of a new database. */
export const STARTER_CATALOG: Catalog = catalogSchema.parse({ products: [...products, ...parts], colors });

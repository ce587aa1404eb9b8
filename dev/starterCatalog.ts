import { catalogSchema, type Catalog } from '@patiowright/core';
import colors from '../server/catalog/colors.json';
import parts from '../server/catalog/parts.json';
import products from '../server/catalog/products.json';

/** The catalog of a new database, for tests, scripts and benchmarks that run without a server. */
export const STARTER_CATALOG: Catalog = catalogSchema.parse({ products: [...products, ...parts], colors });

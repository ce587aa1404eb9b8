import { catalogSchema } from '@patiowright/core';
import starterColors from '../../catalog/colors.json';
import starterParts from '../../catalog/parts.json';
import starterProducts from '../../catalog/products.json';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { colors, products } from './schema';

/** Fills an empty catalog. From then on the manufacturer maintains it, and a restart leaves it alone. */
export async function insertStarterCatalog(context: ServerContext): Promise<void> {
  if ((await context.database.$count(products)) > 0) {
    return;
  }
  const catalog = catalogSchema.parse({ products: [...starterProducts, ...starterParts], colors: starterColors });
  await runInTransaction(context, async ({ database }) => {
    await database.insert(products).values(catalog.products.map(product => ({ sku: product.sku, product })));
    await database.insert(colors).values(catalog.colors);
  });
}

import type { Catalog, Product } from '@patiowright/core';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { colors, products } from './schema';
import { STARTER_CATALOG } from './starterCatalog';

export type CatalogCache = { entry?: { checksum: string; catalog: Catalog } };

async function readCatalog({ database }: ServerContext): Promise<Catalog> {
  const productRows = await database.select().from(products).orderBy(products.sortIndex);
  const colorRows = await database.select().from(colors).orderBy(colors.sortIndex);
  return {
    products: productRows.map(row => row.product),
    colors: colorRows.map(({ id, name, hex }) => ({ id, name, hex })),
  };
}

/** Every save needs the catalog, so it is cached. The checksum reveals a change made by any process at once. */
export async function getCatalog(context: ServerContext): Promise<Catalog> {
  const { database, catalogCache } = context;
  const [{ checksum }] = await database
    .select({ checksum: sql<string>`sum(jsonb_hash_extended(${products.product}, 0))` })
    .from(products);
  if (catalogCache.entry?.checksum !== checksum) {
    catalogCache.entry = { checksum, catalog: await readCatalog(context) };
  }
  return catalogCache.entry.catalog;
}

/** Adds a product, or replaces the one with its SKU. */
export async function saveProduct({ database }: ServerContext, product: Product): Promise<void> {
  await database
    .insert(products)
    .values({ sku: product.sku, product })
    .onConflictDoUpdate({ target: products.sku, set: { product } });
}

/** Fills an empty catalog. From then on the manufacturer maintains it, and a restart leaves it alone. */
export async function insertStarterCatalog(context: ServerContext): Promise<void> {
  if ((await context.database.$count(products)) > 0) {
    return;
  }
  await runInTransaction(context, async ({ database }) => {
    await database.insert(products).values(STARTER_CATALOG.products.map(product => ({ sku: product.sku, product })));
    await database.insert(colors).values(STARTER_CATALOG.colors);
  });
}

import { findProduct, isRequiredPart, replaceUnitPrice, type Product } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import { getCatalog, saveProduct } from '../../catalog/catalog';
import { products } from '../../catalog/schema';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import { InvalidRequestError, NotFoundError } from '../../http/ApiError';

export async function getProduct(context: ServerContext, sku: string): Promise<Product> {
  const product = findProduct(await getCatalog(context), sku);
  if (!product) {
    throw new NotFoundError(`Product not found: sku=${sku}`);
  }
  return product;
}

/** Returns false when the SKU is taken. Replacing its product would change dimensions that saved designs rely on. */
export async function insertProduct({ database }: ServerContext, product: Product): Promise<boolean> {
  const { rowCount } = await database.insert(products).values({ sku: product.sku, product }).onConflictDoNothing();
  return rowCount === 1;
}

/** Locks the row, so that concurrent changes of the price and the availability both persist. */
function updateProduct(context: ServerContext, sku: string, applyChange: (product: Product) => Product): Promise<void> {
  return runInTransaction(context, async transaction => {
    await transaction.database.select({ sku: products.sku }).from(products).where(eq(products.sku, sku)).for('update');
    await saveProduct(transaction, applyChange(await getProduct(transaction, sku)));
  });
}

export function setProductPrice(context: ServerContext, sku: string, unitPriceCents: number): Promise<void> {
  return updateProduct(context, sku, product => replaceUnitPrice(product, unitPriceCents));
}

export function setProductActive(context: ServerContext, sku: string, isActive: boolean): Promise<void> {
  return updateProduct(context, sku, product => {
    if (!isActive && isRequiredPart(product)) {
      throw new InvalidRequestError(`A required part cannot be discontinued: sku=${sku}`);
    }
    return { ...product, active: isActive };
  });
}

import type { Product } from '@patiowright/core';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** A row is never deleted, because saved designs refer to its SKU. */
export const products = pgTable('products', {
  sku: text().primaryKey(),
  sortIndex: integer().generatedAlwaysAsIdentity(),
  product: jsonb().$type<Product>().notNull(),
});

export const colors = pgTable('colors', {
  id: text().primaryKey(),
  sortIndex: integer().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  hex: text().notNull(),
});

import { addOnFieldsSchema, newProductSchema, unitPriceTextSchema, type Part, type Product } from '@patiowright/core';
import type { Request, Router } from 'express';
import type { ComponentType } from 'react';
import { z } from 'zod';
import { getCatalog } from '../../catalog/catalog';
import type { ServerContext } from '../../context';
import { buildRejectedForm, EMPTY_FORM, getFieldErrors, type FormState } from '../forms';
import { redirectWithNotice } from '../notices';
import { buildProductPath, OFFICE_PATHS } from '../paths';
import { sendOfficePage } from '../sendOfficePage';
import { getProduct, insertProduct, setProductActive, setProductPrice } from './catalogChanges';
import { CatalogPage } from './CatalogPage';
import { catalogSearchSchema, searchProducts } from './catalogSearch';
import { NewAddOnPage } from './NewAddOnPage';
import { NewProductPage } from './NewProductPage';
import { ProductPage } from './ProductPage';

const PRODUCT_ROUTE = buildProductPath(':sku');

const productParamsSchema = z.object({ sku: z.string() });
const priceFormSchema = z.object({ price: unitPriceTextSchema });
const availabilityFormSchema = z.object({ isActive: z.stringbool() });

type CreationForm = { path: string; schema: z.ZodType<Product>; Page: ComponentType<{ form: FormState }> };

function getRequestedProduct(context: ServerContext, request: Request): Promise<Product> {
  return getProduct(context, productParamsSchema.parse(request.params).sku);
}

function createAddOnSchema(brand: string): z.ZodType<Part> {
  return addOnFieldsSchema.transform(({ price, ...fields }): Part => ({
    ...fields,
    category: 'addOn',
    brand,
    priceCents: price,
    active: true,
  }));
}

function registerCreationRoutes(router: Router, context: ServerContext, { path, schema, Page }: CreationForm): void {
  router.get(path, (_request, response) => sendOfficePage(context, response, <Page form={EMPTY_FORM} />));

  router.post(path, async (request, response) => {
    const rejectForm = (errors: FormState['errors']) =>
      sendOfficePage(context, response.status(422), <Page form={buildRejectedForm(request.body, errors)} />);

    const { data: product, error } = schema.safeParse(request.body);
    if (error) {
      return rejectForm(getFieldErrors(error));
    }
    const isInserted = await insertProduct(context, product);
    if (!isInserted) {
      return rejectForm({ sku: 'This SKU is already in the catalog.' });
    }
    redirectWithNotice(response, buildProductPath(product.sku), 'productAdded');
  });
}

function registerProductRoutes(router: Router, context: ServerContext): void {
  router.get(PRODUCT_ROUTE, async (request, response) => {
    const product = await getRequestedProduct(context, request);
    await sendOfficePage(context, response, <ProductPage product={product} form={EMPTY_FORM} />);
  });

  router.post(`${PRODUCT_ROUTE}/price`, async (request, response) => {
    const product = await getRequestedProduct(context, request);
    const { data, error } = priceFormSchema.safeParse(request.body);
    if (error) {
      const form = buildRejectedForm(request.body, getFieldErrors(error));
      return sendOfficePage(context, response.status(422), <ProductPage product={product} form={form} />);
    }
    await setProductPrice(context, product.sku, data.price);
    redirectWithNotice(response, buildProductPath(product.sku), 'priceSaved');
  });

  router.post(`${PRODUCT_ROUTE}/availability`, async (request, response) => {
    const { sku } = await getRequestedProduct(context, request);
    const { isActive } = availabilityFormSchema.parse(request.body);
    await setProductActive(context, sku, isActive);
    redirectWithNotice(response, buildProductPath(sku), isActive ? 'productReinstated' : 'productDiscontinued');
  });
}

export function registerOfficeCatalogRoutes(router: Router, context: ServerContext): void {
  router.get(OFFICE_PATHS.catalog, async (request, response) => {
    const query = catalogSearchSchema.parse(request.query);
    const matches = searchProducts(await getCatalog(context), query.search);
    await sendOfficePage(context, response, <CatalogPage query={query} matches={matches} />);
  });

  const addOnSchema = createAddOnSchema(context.config.MANUFACTURER_NAME);
  registerCreationRoutes(router, context, { path: OFFICE_PATHS.newAddOn, schema: addOnSchema, Page: NewAddOnPage });
  registerCreationRoutes(router, context, {
    path: OFFICE_PATHS.newProduct,
    schema: newProductSchema,
    Page: NewProductPage,
  });
  registerProductRoutes(router, context);
}

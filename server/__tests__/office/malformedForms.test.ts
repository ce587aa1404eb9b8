import { DELIVERY_SKU, getPlaceableProduct } from '@patiowright/core';
import { createOrder, payDeposit, signUpUser } from '../../../dev/apiClient';
import { buildProductFields } from '../../../dev/productFields';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { signInAsStaff } from '../support/office';
import type { PageClient } from '../support/pageClient';
import { MALFORMED_FORM_VALUES } from '../support/routeWalk/malformedFormValues';
import { setUpTestServer } from '../support/setUpServer';

const GRILL = getPlaceableProduct(STARTER_CATALOG, 'GRL-BLAZE-LBM-25');

/** Each form's fields, with well-formed values. */
const FIELDS_BY_PATH: Record<string, Record<string, string>> = {
  '/office/sign-in': { email: 'visitor@example.com' },
  '/office/sign-in/verify': { email: 'visitor@example.com', code: '123456' },
  '/office/orders/:orderId/advance': { status: 'inProduction', note: '' },
  '/office/orders/:orderId/balance': { balanceCents: '254000' },
  '/office/orders/:orderId/cancel': { note: '' },
  '/office/orders/:orderId/ship-date': { shipDate: '' },
  '/office/catalog/new-add-on': { sku: 'ADD-CRANE', name: 'Crane lift', price: '1,200' },
  [`/office/catalog/products/${DELIVERY_SKU}/availability`]: { isActive: 'true' },
  [`/office/catalog/products/${DELIVERY_SKU}/price`]: { price: '650' },
};
const PRODUCT_FIELD_NAMES = [
  'sku',
  'kind',
  'brand',
  'name',
  'modelNumber',
  'price',
  'widthIn',
  'cutoutWIn',
  'btuPerHour',
];

const server = setUpTestServer();
let browser: PageClient;
let orderId: string;

beforeAll(async () => {
  browser = await signInAsStaff(server);
  const buyer = await signUpUser(server.baseUrl, { plan: 'pro' });
  orderId = (await createOrder(buyer)).id;
  await payDeposit(buyer, orderId);
});

/** Submits each malformed value in place of one field, and returns the outcomes that are not a client error. */
async function listUnexpectedOutcomes(path: string, fields: object, fieldName: string): Promise<string[]> {
  const outcomes: string[] = [];
  for (const [valueName, value] of Object.entries(MALFORMED_FORM_VALUES)) {
    const { status } = await browser.submitForm(path.replace(':orderId', orderId), { ...fields, [fieldName]: value });
    if (status < 400 || status >= 500) {
      outcomes.push(`${valueName} in ${fieldName}: status=${status}`);
    }
  }
  return outcomes;
}

describe.each(Object.entries(FIELDS_BY_PATH))('%s', (path, fields) => {
  test.each(Object.keys(fields))('refuses a malformed %s', async fieldName => {
    expect(await listUnexpectedOutcomes(path, fields, fieldName)).toEqual([]);
  });
});

test.each(PRODUCT_FIELD_NAMES)('the new product form refuses a malformed %s', async fieldName => {
  const fields = { ...buildProductFields(GRILL), sku: 'GRL-NEW' };

  expect(await listUnexpectedOutcomes('/office/catalog/new-product', fields, fieldName)).toEqual([]);
});

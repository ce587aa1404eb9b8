import { DEFAULT_FINISHES, findProduct, getPlaceableProduct, type Catalog, type Product } from '@patiowright/core';
import { createOrder, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { buildProductFields } from '../../../dev/productFields';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { getPageText, signInAsStaff } from '../support/office';
import type { PageClient, PageResponse } from '../support/pageClient';
import { setUpTestServer } from '../support/setUpServer';

const GRILL = getPlaceableProduct(STARTER_CATALOG, 'GRL-BLAZE-LBM-25');

const server = setUpTestServer();
let browser: PageClient;
let user: ApiUser;
/** Unused at the start of each test. */
let sku: string;

beforeAll(async () => {
  browser = await signInAsStaff(server);
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});
beforeEach(() => {
  sku = crypto.randomUUID().toUpperCase();
});

function submitNewProduct(overrides: Record<string, string> = {}): Promise<PageResponse> {
  return browser.submitForm('/office/catalog/new-product', { ...buildProductFields(GRILL), sku, ...overrides });
}

function submitPrice(productSku: string, price: string): Promise<PageResponse> {
  return browser.submitForm(`/office/catalog/products/${productSku}/price`, { price });
}

function submitAvailability(productSku: string, isActive: boolean): Promise<PageResponse> {
  return browser.submitForm(`/office/catalog/products/${productSku}/availability`, { isActive });
}

async function findAppProduct(productSku: string): Promise<Product | undefined> {
  return findProduct(await user.requestJson<Catalog>('GET', '/v1/catalog'), productSku);
}

test.each(['25 blaze GRILL', 'blz-3lbm', 'grl-blaze-lbm'])('a search for "%s" finds the product', async search => {
  const { html } = await browser.openPage(`/office/catalog?${new URLSearchParams({ search })}`);

  expect(html).toContain(GRILL.name);
  expect(html).not.toContain('Island frame');
});

test('the app gets a new product', async () => {
  await submitNewProduct();

  expect(await findAppProduct(sku)).toEqual({ ...GRILL, sku });
});

test('a new add-on can be ordered', async () => {
  await browser.submitForm('/office/catalog/new-add-on', { sku, name: 'Crane lift', price: '1,200' });

  const order = await createOrder(user, { settings: { addOns: [{ sku, qty: 1 }] } });

  expect(getPageText(await browser.openPage(`/office/orders/${order.id}`))).toContain('Crane lift 1 $1,200.00');
});

test('a taken SKU is refused, so its dimensions never change', async () => {
  const page = await submitNewProduct({ sku: GRILL.sku.toLowerCase(), widthIn: '40' });

  expect(getPageText(page)).toContain('SKU This SKU is already in the catalog.');
  expect(await findAppProduct(GRILL.sku)).toEqual(GRILL);
});

test('a product that fits no section is refused at the field', async () => {
  const page = await submitNewProduct({ depthIn: '46', cutoutDIn: '44' });

  expect(getPageText(page)).toContain('Cut-out depth That won’t fit in the deepest section, 42″.');
  expect(await findAppProduct(sku)).toBeUndefined();
});

test('a refused form keeps what was typed, chosen and checked', async () => {
  const { html } = await submitNewProduct({ name: '', widthIn: '30 5/8' });

  expect(html).toContain('value="30 5/8"');
  expect(html).toContain('<option value="hoodedGrill-slideIn" selected="">');
  expect(html).toContain('name="needsGas" checked=""');
});

test.each([
  ['$1,250.5', 125_050],
  [' 1499 ', 149_900],
])('the price "%s" is saved as %d cents', async (price, expectedCents) => {
  await submitNewProduct();

  await submitPrice(sku, price);

  expect(await findAppProduct(sku)).toEqual({ ...GRILL, sku, priceCents: expectedCents });
});

test('a part that is sold by the foot gets a price per foot', async () => {
  await submitPrice('SID-BRICK', '185');

  expect(await findAppProduct('SID-BRICK')).toMatchObject({ priceCents: 0, pricePerFtCents: 18_500 });
});

test.each(['', 'free', '12,50', '-5', '100,000.01'])(
  'the price "%s" is refused and stays in the field',
  async price => {
    const page = await submitPrice(GRILL.sku, price);

    expect(page).toMatchObject({ status: 422, html: expect.stringContaining(`name="price" value="${price}"`) });
    expect(await findAppProduct(GRILL.sku)).toEqual(GRILL);
  },
);

test('concurrent changes of price and availability both persist', async () => {
  await submitNewProduct();

  await Promise.all([submitPrice(sku, '10'), submitAvailability(sku, false)]);

  expect(await findAppProduct(sku)).toMatchObject({ priceCents: 1000, active: false });
});

test('a discontinued product can be reinstated', async () => {
  await submitNewProduct();
  await submitAvailability(sku, false);

  await submitAvailability(sku, true);

  expect(await findAppProduct(sku)).toMatchObject({ active: true });
});

test.each(['STR-FRAME', 'STR-CORNER', DEFAULT_FINISHES.countertopId])('%s cannot be discontinued', async partSku => {
  await submitAvailability(partSku, false);

  expect(await findAppProduct(partSku)).toMatchObject({ active: true });
});

test('an order is unchanged after a product gets a higher price and is discontinued', async () => {
  const [{ productSku }] = FURNISHED_L_SPEC.sections[0].items;
  const order = await createOrder(user, { design: { spec: FURNISHED_L_SPEC } });
  const otherBrowser = await signInAsStaff(server);
  const originalPage = await otherBrowser.openPage(`/office/orders/${order.id}`);

  await submitPrice(productSku, '99,999');
  await submitAvailability(productSku, false);

  expect(await otherBrowser.openPage(`/office/orders/${order.id}`)).toMatchObject({
    status: 200,
    html: originalPage.html,
  });
});

test.each(['GRL-UNKNOWN', 'a%00b'])('the SKU %s is not found', async unknownSku => {
  expect((await submitPrice(unknownSku, '10')).status).toBe(404);
});

import fc from 'fast-check';
import { buildProductFields } from '../../../../dev/productFields';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyCommands,
  buildSectionDrawing,
  createDesignSpec,
  isPlaceableProduct,
  newProductSchema,
  type Catalog,
  type DesignCommand,
  type DesignSpec,
  type ModelType,
} from '../../src';
import { assertProperty } from '../support/assertProperty';

const STARTER_PRODUCTS = STARTER_CATALOG.products.filter(isPlaceableProduct);

function buildFields(modelType: ModelType, overrides: object = {}): Record<string, string> {
  const [product] = STARTER_PRODUCTS.filter(candidate => candidate.modelType === modelType);
  return { ...buildProductFields(product), ...overrides };
}

/** Adds the product to a new design as the Designer does, with the suggested fix if it needs one. */
function placeProduct(productSku: string, catalog: Catalog): DesignSpec {
  const spec = createDesignSpec('island');
  const commands: DesignCommand[] = [{ type: 'addItem', sectionId: 'section-1', itemId: 'item-1', productSku }];
  const attempt = applyCommands(spec, commands, catalog);
  const result = attempt.ok ? attempt : applyCommands(spec, attempt.error.suggestedFix?.commands ?? [], catalog);
  return result.ok ? result.spec : spec;
}

test('the fields of each starter product parse to that product', () => {
  const parsedProducts = STARTER_PRODUCTS.map(product => newProductSchema.parse(buildProductFields(product)));

  expect(parsedProducts).toEqual(STARTER_PRODUCTS);
});

test('values are read as people type them', () => {
  const fields = buildFields('hoodedGrill', {
    sku: ' grl-new ',
    widthIn: '30 5/8"',
    price: '$1,250.5',
    btuPerHour: '60,000',
  });

  expect(newProductSchema.parse(fields)).toMatchObject({
    sku: 'GRL-NEW',
    widthIn: 30.625,
    priceCents: 125_050,
    btuPerHour: 60_000,
  });
});

test.each<[string, ModelType, object, string]>([
  ['no type', 'hoodedGrill', { kind: '' }, 'kind'],
  ['a mount that its model does not have', 'fridge', { kind: 'fridge-countertop' }, 'kind'],
  ['a slash in its SKU', 'hoodedGrill', { sku: 'GRL/32' }, 'sku'],
  ['a negative price', 'hoodedGrill', { price: '-5' }, 'price'],
  ['a width in millimeters', 'hoodedGrill', { widthIn: '825' }, 'widthIn'],
  ['a width in bare feet', 'hoodedGrill', { widthIn: '3' }, 'widthIn'],
  ['a missing cut-out size', 'hoodedGrill', { cutoutDIn: '' }, 'cutoutDIn'],
  ['a cut-out far wider than itself', 'hoodedGrill', { widthIn: '25', cutoutWIn: '52' }, 'cutoutWIn'],
  ['a cut-out although it stands on the counter', 'domeOven', { cutoutWIn: '20' }, 'cutoutWIn'],
  ['more height than any counter allows', 'fridge', { heightIn: '43', cutoutHIn: '44' }, 'cutoutHIn'],
  ['more depth than any section has', 'domeOven', { depthIn: '43' }, 'depthIn'],
  ['a gas load but no gas', 'fridge', { btuPerHour: '500' }, 'btuPerHour'],
])('a product with %s is refused at that field', (_description, modelType, overrides, expectedField) => {
  const { error } = newProductSchema.safeParse(buildFields(modelType, overrides));

  expect(error?.issues.map(issue => issue.path)).toEqual([[expectedField]]);
});

test('any accepted product can be placed and drawn', () => {
  const scale = fc.integer({ min: 30, max: 220 }).map(percent => percent / 100);
  const resizedProduct = fc
    .tuple(fc.constantFrom(...STARTER_PRODUCTS), scale, scale, scale)
    .map(([product, widthScale, depthScale, heightScale]) => ({
      ...product,
      sku: 'NEW-PRODUCT',
      widthIn: product.widthIn * widthScale,
      depthIn: product.depthIn * depthScale,
      heightIn: product.heightIn * heightScale,
      cutoutWIn: product.cutoutWIn && product.cutoutWIn * widthScale,
      cutoutDIn: product.cutoutDIn && product.cutoutDIn * depthScale,
      cutoutHIn: product.cutoutHIn && product.cutoutHIn * heightScale,
    }));

  assertProperty(
    fc.property(resizedProduct, product => {
      fc.pre(newProductSchema.safeParse(buildProductFields(product)).success);
      const catalog = { ...STARTER_CATALOG, products: [...STARTER_CATALOG.products, product] };

      const spec = placeProduct(product.sku, catalog);
      const sheet = buildSectionDrawing(spec, spec.sections[0], { catalog, size: { width: 360, height: 300 } });

      expect(sheet.schedule).toHaveLength(1);
      expect(sheet.views.flatMap(view => Object.values(view.drawing.bounds)).every(Number.isFinite)).toBe(true);
    }),
  );
});

import { validateDesignSpec, type DesignCommand } from '../../src';
import { buildCatalogWithDiscontinued, buildItem, buildSpecWithItems } from '../support/designBuilders';
import { findWarning } from '../support/warnings';

describe('a discontinued product', () => {
  const spec = buildSpecWithItems(buildItem('sink', 20));

  test('leaves the design valid', () => {
    expect(validateDesignSpec(spec, buildCatalogWithDiscontinued('SNK-SUMMERSET-15'))).toEqual([]);
  });

  test.each<[string, DesignCommand]>([
    ['SNK-SUMMERSET-15', { type: 'replaceItem', itemId: 'sink', productSku: 'SNK-COYOTE-16' }],
    ['TOP-GRANITE-BLACK', { type: 'setFinishes', countertopId: 'TOP-GRANITE-IVORY' }],
  ])('%s is reported with the most similar product as its fix', (sku, expectedCommand) => {
    const warning = findWarning(spec, 'discontinuedProduct', buildCatalogWithDiscontinued(sku));

    expect(warning?.suggestedFix?.commands).toEqual([expectedCommand]);
  });
});

test('a discontinued product that the customer owns is not reported', () => {
  const spec = buildSpecWithItems(buildItem('sink', 20, { isCustomerSupplied: true }));

  expect(findWarning(spec, 'discontinuedProduct', buildCatalogWithDiscontinued('SNK-SUMMERSET-15'))).toBeUndefined();
});

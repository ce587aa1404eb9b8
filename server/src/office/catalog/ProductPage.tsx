import {
  formatMoney,
  formatProductTitle,
  getUnitPriceCents,
  isPlaceableProduct,
  isPricedPerFoot,
  isRequiredPart,
  type Product,
} from '@patiowright/core';
import { Form } from '../../web/Form';
import { SubmitButton } from '../../web/SubmitButton';
import { TextField } from '../../web/TextField';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { OfficePage } from '../components/OfficePage';
import { SpecificationList } from '../components/SpecificationList';
import { getFieldProps, type FormState } from '../forms';
import { buildProductPath, OFFICE_PATHS } from '../paths';
import { CATEGORY_LABELS, formatUnitPrice } from './labels';
import { listProductSpecifications } from './productSpecifications';

type ProductPageProps = { product: Product; form: FormState };

function PriceForm({ product, form }: ProductPageProps) {
  const fieldProps = getFieldProps(form, 'price', formatMoney(getUnitPriceCents(product)));
  return (
    <Form action={`${buildProductPath(product.sku)}/price`}>
      <TextField
        {...fieldProps}
        label={isPricedPerFoot(product) ? 'Price per foot' : 'Price each'}
        hint="Existing quotes and orders keep their prices."
        inputMode="decimal"
        autoComplete="off"
        autoFocus={Boolean(fieldProps.error)}
      />
      <SubmitButton label="Save price" />
    </Form>
  );
}

function AvailabilityForm({ product }: { product: Product }) {
  const { sku, active } = product;
  if (active && isRequiredPart(product)) {
    return <p className="secondary">New designs depend on this part, so it can’t be discontinued.</p>;
  }
  return (
    <Form action={`${buildProductPath(sku)}/availability`} hiddenFields={{ isActive: String(!active) }}>
      <p className="secondary">
        {active
          ? 'Discontinuing it keeps it out of new quotes. Saved designs still open, and you can reinstate it at any time.'
          : 'It can’t be added to a design or a new quote. Saved designs that use it still open.'}
      </p>
      <SubmitButton label={active ? 'Discontinue' : 'Reinstate'} variant="secondary" />
    </Form>
  );
}

export function ProductPage({ product, form }: ProductPageProps) {
  return (
    <OfficePage
      sectionId="catalog"
      title={formatProductTitle(product)}
      badge={
        product.active ? <Badge label="Available" tone="success" /> : <Badge label="Discontinued" tone="neutral" />
      }
      subtitle={`${CATEGORY_LABELS[product.category]} · ${formatUnitPrice(product)}`}
      backLink={{ label: 'All products', href: OFFICE_PATHS.catalog }}
    >
      <div className="detail-columns product-details">
        <Card title="Details">
          <SpecificationList specifications={listProductSpecifications(product)} />
          {isPlaceableProduct(product) && (
            <p className="caption">
              Saved designs rely on these sizes, so they never change. To correct one, discontinue this product and add
              it again under a new SKU.
            </p>
          )}
        </Card>
        <div className="stack">
          <Card title="Price">
            <PriceForm product={product} form={form} />
          </Card>
          <Card title="Availability">
            <AvailabilityForm product={product} />
          </Card>
        </div>
      </div>
    </OfficePage>
  );
}

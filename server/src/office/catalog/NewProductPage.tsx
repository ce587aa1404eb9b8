import { getProductKindId, PRODUCT_KINDS } from '@patiowright/core';
import { TextField } from '../../web/TextField';
import { Card } from '../components/Card';
import { CheckboxField, SelectField } from '../components/fields';
import { getFieldProps, type FormState } from '../forms';
import { OFFICE_PATHS } from '../paths';
import { CreationPage } from './CreationPage';
import { SkuAndPriceFields } from './SkuAndPriceFields';

const KIND_OPTIONS = [
  { value: '', label: 'Choose a type' },
  ...PRODUCT_KINDS.map(kind => ({ value: getProductKindId(kind), label: kind.label })),
];

function SizeFields({ form }: { form: FormState }) {
  return (
    <>
      <p className="secondary">
        In inches, like 30 5/8. Check them against the maker’s sheet: they can’t be changed later.
      </p>
      <div className="field-row">
        <TextField {...getFieldProps(form, 'widthIn')} label="Outer width" />
        <TextField {...getFieldProps(form, 'depthIn')} label="Outer depth" />
        <TextField {...getFieldProps(form, 'heightIn')} label="Outer height" />
      </div>
      <div className="field-row">
        <TextField {...getFieldProps(form, 'cutoutWIn')} label="Cut-out width" />
        <TextField {...getFieldProps(form, 'cutoutDIn')} label="Cut-out depth" />
        <TextField {...getFieldProps(form, 'cutoutHIn')} label="Cut-out height" />
      </div>
      <p className="caption">Leave the cut-out blank for a countertop oven or a surface-mounted fixture.</p>
    </>
  );
}

export function NewProductPage({ form }: { form: FormState }) {
  return (
    <CreationPage
      title="New product"
      subtitle="An appliance, door or fixture that people place in a design."
      action={OFFICE_PATHS.newProduct}
      form={form}
    >
      <Card title="Details">
        <SelectField
          {...getFieldProps(form, 'kind')}
          label="Type"
          hint="Decides how it’s mounted and how it looks in 3D and in the plans."
          options={KIND_OPTIONS}
        />
        <TextField {...getFieldProps(form, 'name')} label="Name" hint="Without the brand." autoComplete="off" />
        <div className="field-row">
          <TextField {...getFieldProps(form, 'brand')} label="Brand" />
          <TextField {...getFieldProps(form, 'modelNumber')} label="Model number (optional)" />
        </div>
        <SkuAndPriceFields form={form} />
      </Card>
      <Card title="Size">
        <SizeFields form={form} />
      </Card>
      <Card title="Utilities">
        <div className="field-row">
          <CheckboxField {...getFieldProps(form, 'needsPower')} label="Needs power" />
          <CheckboxField {...getFieldProps(form, 'needsGas')} label="Needs gas" />
        </div>
        <TextField
          {...getFieldProps(form, 'btuPerHour')}
          label="Gas load (optional)"
          hint="In BTU per hour. The installer sizes the gas line from it."
          inputMode="numeric"
        />
      </Card>
    </CreationPage>
  );
}

import { TextField } from '../../web/TextField';
import { Card } from '../components/Card';
import { getFieldProps, type FormState } from '../forms';
import { OFFICE_PATHS } from '../paths';
import { CreationPage } from './CreationPage';
import { SkuAndPriceFields } from './SkuAndPriceFields';

export function NewAddOnPage({ form }: { form: FormState }) {
  return (
    <CreationPage
      title="New add-on"
      subtitle="A service or accessory that people add to a quote."
      action={OFFICE_PATHS.newAddOn}
      form={form}
    >
      <Card title="Details">
        <TextField {...getFieldProps(form, 'name')} label="Name" hint="As it appears on a quote." autoComplete="off" />
        <SkuAndPriceFields form={form} />
      </Card>
    </CreationPage>
  );
}

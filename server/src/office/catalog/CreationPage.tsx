import type { PropsWithChildren } from 'react';
import { ButtonLink } from '../../web/ButtonLink';
import { Form } from '../../web/Form';
import { Notice } from '../../web/Notice';
import { SubmitButton } from '../../web/SubmitButton';
import { OfficePage } from '../components/OfficePage';
import type { FormState } from '../forms';
import { OFFICE_PATHS } from '../paths';

type CreationPageProps = PropsWithChildren<{ form: FormState; title: string; subtitle: string; action: string }>;

export function CreationPage({ title, subtitle, action, form, children }: CreationPageProps) {
  const hasErrors = Object.keys(form.errors).length > 0;
  return (
    <OfficePage
      sectionId="catalog"
      title={title}
      subtitle={subtitle}
      backLink={{ label: 'All products', href: OFFICE_PATHS.catalog }}
    >
      <Form action={action} className="stack form-column">
        {hasErrors && <Notice tone="error">Nothing was added yet. Check the fields marked below.</Notice>}
        {children}
        <div className="actions">
          <SubmitButton label="Add to catalog" />
          <ButtonLink href={OFFICE_PATHS.catalog} label="Discard" />
        </div>
      </Form>
    </OfficePage>
  );
}

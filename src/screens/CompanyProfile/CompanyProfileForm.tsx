import type { CompanyProfile } from '@patiowright/core';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { FormFooter } from '../../components/FormFooter';
import { ListGroup } from '../../components/ListGroup';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useMe } from '../../hooks/useMe';
import { ContactFields } from './ContactFields';
import { IdentityFields } from './IdentityFields';
import { LetterheadPreview } from './LetterheadPreview';
import { LogoRow } from './LogoRow';
import { QuoteDefaultFields } from './QuoteDefaultFields';
import { useCompanyForm } from './useCompanyForm';

type CompanyProfileFormProps = { header: ReactNode; profile: CompanyProfile };

export function CompanyProfileForm({ header, profile }: CompanyProfileFormProps) {
  const isReadOnly = useMe().user.role !== 'admin';
  const { form, submitForm } = useCompanyForm(profile);

  return (
    <>
      <TwoColumnScreen
        header={header}
        footer={!isReadOnly && <FormFooter control={form.control} label="Save profile" onPress={submitForm} />}
        first={
          <>
            {isReadOnly && <Banner tone="neutral" icon="lock-outline" message="Only a team admin can change these." />}
            <ListGroup>
              <LetterheadPreview form={form} logoUrl={profile.logoUrl} />
              {!isReadOnly && <LogoRow hasLogo={profile.logoUrl !== null} />}
            </ListGroup>
            <IdentityFields form={form} isReadOnly={isReadOnly} />
          </>
        }
        second={
          <>
            <ContactFields form={form} isReadOnly={isReadOnly} />
            <QuoteDefaultFields form={form} isReadOnly={isReadOnly} />
          </>
        }
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}

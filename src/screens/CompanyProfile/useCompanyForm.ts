import { zodResolver } from '@hookform/resolvers/zod';
import { companyFieldsSchema, percentTextSchema, quoteDefaultsSchema, type CompanyProfile } from '@patiowright/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatFieldValues } from '../../components/fieldProps';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useSaveCompanyProfileMutation } from '../../store/api/companyProfileApi';
import { useSaveQuoteDefaultsMutation } from '../../store/api/quoteSettingsApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

const companyFormSchema = z.object({
  company: companyFieldsSchema,
  defaults: z.object({
    markupPct: percentTextSchema.pipe(quoteDefaultsSchema.shape.markupPct),
    taxPct: percentTextSchema.pipe(quoteDefaultsSchema.shape.taxPct),
    depositPct: percentTextSchema.pipe(quoteDefaultsSchema.shape.depositPct),
  }),
});

type CompanyFormOutput = z.output<typeof companyFormSchema>;
type CompanyForm = UseFormReturn<z.input<typeof companyFormSchema>, unknown, CompanyFormOutput>;

export type CompanyFieldsProps = { form: CompanyForm; isReadOnly: boolean };

export function useCompanyForm(profile: CompanyProfile): { form: CompanyForm; submitForm: () => void } {
  const { quoteDefaults } = useMe().team;
  const { showToast } = useToast();
  const [saveCompanyProfile] = useSaveCompanyProfileMutation();
  const [saveQuoteDefaults] = useSaveQuoteDefaultsMutation();
  const form: CompanyForm = useForm({
    // The form opens with the cached profile. The server's then replaces every field that the user has not edited.
    values: {
      company: formatFieldValues(companyFieldsSchema.keyof().options, profile),
      defaults: {
        markupPct: String(quoteDefaults.markupPct),
        taxPct: String(quoteDefaults.taxPct),
        depositPct: String(quoteDefaults.depositPct),
      },
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(companyFormSchema),
  });
  const { dirtyFields } = form.formState;

  async function saveForm({ company, defaults }: CompanyFormOutput): Promise<void> {
    const results = await Promise.all([
      dirtyFields.company && saveCompanyProfile(company),
      dirtyFields.defaults && saveQuoteDefaults(defaults),
    ]);
    const error = results.find(result => result?.error)?.error;
    if (error) {
      form.setError('root', { message: getErrorMessage(error) });
    } else {
      form.reset(form.getValues(), { keepDirtyValues: false });
      showToast({ message: 'Company profile saved', tone: 'success' });
    }
  }

  return { form, submitForm: () => form.handleSubmit(saveForm)() };
}

import { createDesignSpec } from '@patiowright/core';
import {
  createClient,
  createDesign,
  createQuote,
  saveVersion,
  updateQuoteSettings,
  type ApiUser,
} from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import {
  HOMEOWNER_DESIGNS,
  PRO_CLIENTS,
  PRO_PLUS_CLIENTS,
  SAMPLE_COMPANY,
  SAMPLE_QUOTE_DEFAULTS,
  type SampleClient,
  type SampleDesign,
} from './sampleData';
import type { SeedAccounts } from './seedAccounts';

async function seedDesign(user: ApiUser, sample: SampleDesign, clientId?: string): Promise<void> {
  const spec = getTemplateSpec(sample.templateId);
  const emptySpec = createDesignSpec(spec.layout);
  const design = await createDesign(user, { name: sample.name, clientId, spec: sample.hasHistory ? emptySpec : spec });
  if (sample.hasHistory) {
    await saveVersion(user, design.id, { spec: { ...spec, finishes: { ...emptySpec.finishes, colorId: 'sand' } } });
    await saveVersion(user, design.id, { spec, note: 'Finishes chosen from the samples' });
  }
  await uploadTemplateThumbnail(user, design.id, sample.templateId);
  if (sample.quoteSettings) {
    await updateQuoteSettings(user, design.id, sample.quoteSettings);
    await createQuote(user, design.id);
  }
}

async function seedContractor(user: ApiUser, sampleClients: SampleClient[]): Promise<void> {
  await user.requestJson('PUT', '/v1/team/quote-defaults', SAMPLE_QUOTE_DEFAULTS);
  for (const { designs, ...clientFields } of sampleClients) {
    const client = await createClient(user, clientFields);
    for (const sample of designs) {
      await seedDesign(user, sample, client.id);
    }
  }
}

export async function seedDesigns({ free, pro, proPlus }: SeedAccounts): Promise<void> {
  for (const sample of HOMEOWNER_DESIGNS) {
    await seedDesign(free, sample);
  }
  await proPlus.requestJson('PUT', '/v1/team/company-profile', SAMPLE_COMPANY);
  await Promise.all([seedContractor(pro, PRO_CLIENTS), seedContractor(proPlus, PRO_PLUS_CLIENTS)]);
}

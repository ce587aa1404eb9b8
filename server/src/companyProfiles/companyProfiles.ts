import { companyFieldsSchema, type CompanyFields, type CompanyProfile } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { storeMedia, type MediaFile } from '../media/media';
import { createImageUrl } from '../media/mediaUrls';
import { updateTeam } from '../teams/teams';
import { companyProfiles } from './schema';

const EMPTY_FIELDS = companyFieldsSchema.parse({});

type Company = { fields: CompanyFields; logoMediaId: string | null };

async function upsertProfile({ database }: ServerContext, row: typeof companyProfiles.$inferInsert): Promise<void> {
  await database.insert(companyProfiles).values(row).onConflictDoUpdate({ target: companyProfiles.teamId, set: row });
}

export async function findCompany({ database }: ServerContext, teamId: string): Promise<Company | undefined> {
  const { name, phone, email, website, address, licenseNumber, terms, logoMediaId } = companyProfiles;
  const [company] = await database
    .select({ fields: { name, phone, email, website, address, licenseNumber, terms }, logoMediaId })
    .from(companyProfiles)
    .where(eq(companyProfiles.teamId, teamId));
  return company;
}

export async function getCompanyProfile(context: ServerContext, caller: Caller): Promise<CompanyProfile> {
  const company = await findCompany(context, caller.teamId);
  const logoUrl = company?.logoMediaId ? createImageUrl(context, caller.origin, company.logoMediaId) : null;
  return { ...(company?.fields ?? EMPTY_FIELDS), logoUrl };
}

/** A new company name also becomes the team's name. */
export function saveCompanyFields(context: ServerContext, { teamId }: Caller, fields: CompanyFields): Promise<void> {
  return runInTransaction(context, async transaction => {
    const company = await findCompany(transaction, teamId);
    if (fields.name && fields.name !== company?.fields.name) {
      await updateTeam(transaction, teamId, { name: fields.name });
    }
    await upsertProfile(transaction, { ...fields, teamId });
  });
}

/** A null `logo` removes the logo. Existing quotes keep the one that they were created with. */
export async function saveCompanyLogo(context: ServerContext, caller: Caller, logo: MediaFile | null): Promise<void> {
  const logoMediaId = logo && (await storeMedia(context, logo));
  await upsertProfile(context, { teamId: caller.teamId, logoMediaId });
}

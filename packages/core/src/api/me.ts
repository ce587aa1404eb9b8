import { z } from 'zod';
import type { SubscriptionPlan } from '../entitlements';
import type { QuoteDefaults } from './quoteSettings';
import { createNameSchema } from './text';

export const ACCOUNT_TYPES = ['homeowner', 'contractor'] as const;
export const TEAM_ROLES = ['admin', 'member'] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];
export type TeamRole = (typeof TEAM_ROLES)[number];

/** The last step of sign-up. */
export const profileSchema = z.object({
  displayName: createNameSchema('Enter your name.'),
  accountType: z.enum(ACCOUNT_TYPES, 'Choose homeowner or contractor.'),
});

/** Only an admin may change `accountType`. `teamId` selects the user's default team. */
export const updateMeRequestSchema = profileSchema.extend({ hasAiConsent: z.boolean(), teamId: z.uuid() }).partial();

export type Profile = z.infer<typeof profileSchema>;
export type UpdateMeRequest = z.infer<typeof updateMeRequestSchema>;

export type TeamSummary = { id: string; name: string; role: TeamRole };

export type User = {
  id: string;
  email: string;
  /** Null until sign-up is complete. */
  displayName: string | null;
  /** The team of requests that name none. */
  teamId: string;
  /** The role in the team of this request. */
  role: TeamRole;
  teams: TeamSummary[];
  hasAiConsent: boolean;
  createdAt: string;
};

export type Team = {
  id: string;
  name: string;
  /** Null until sign-up is complete. */
  accountType: AccountType | null;
  plan: SubscriptionPlan;
  /** The end of the paid period, or null on Free. The plan ends then unless `isPlanRenewing`. */
  planRenewsAt: string | null;
  isPlanRenewing: boolean;
  memberIds: string[];
  designCount: number;
  quoteDefaults: QuoteDefaults;
};

export type Me = {
  user: User;
  team: Team;
  /** The recipient of the content that `user.hasAiConsent` covers. */
  aiProviderName: string;
};

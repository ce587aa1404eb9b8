import type { QuoteDefaults } from '@patiowright/core';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { getTeamRow, updateTeam } from '../teams/teams';
import { preserveHiddenMarkup, removeHomeownerMarkup } from './markup';

export async function saveQuoteDefaults(
  context: ServerContext,
  { teamId, accountType }: Caller,
  defaults: QuoteDefaults,
): Promise<QuoteDefaults> {
  const team = await getTeamRow(context, teamId);
  await updateTeam(context, teamId, { quoteDefaults: preserveHiddenMarkup(defaults, team.quoteDefaults, accountType) });
  return removeHomeownerMarkup(defaults, accountType);
}

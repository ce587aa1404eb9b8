import type { SentInvitation } from '@patiowright/core';
import { format } from 'date-fns/format';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';

export function describeInvitation({ role, expiresAt }: SentInvitation): string {
  return `${TEAM_ROLE_TEXTS[role].label} · Expires ${format(expiresAt, 'MMM d')}`;
}

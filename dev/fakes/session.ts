import type { Session } from '../../src/store/session/storedSession';
import type { ApiUser } from '../apiClient';

export function buildSession({ user, team, tokens }: ApiUser): Session {
  return { userId: user.id, teamId: team.id, tokens };
}

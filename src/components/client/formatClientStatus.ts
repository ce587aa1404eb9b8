import type { LocalClient } from '../../store/clients/localClient';
import { formatSaveStatus } from '../design/saveStatus';

/** Returns undefined for a client that the server has confirmed. */
export function formatClientStatus({ saveStatus }: LocalClient): string | undefined {
  return saveStatus && formatSaveStatus({ saveStatus, version: null });
}

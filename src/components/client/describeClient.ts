import type { Client } from '@patiowright/core';

/** Returns the detail that best tells a client from another of the same name, on one line. */
export function describeClient({ siteAddress, phone, email }: Client): string | null {
  return siteAddress?.replace(/\s*\n\s*/g, ', ') ?? phone ?? email;
}

import type { Client } from '@patiowright/core';

/** The street and the city of an address in the usual form. */
const SHORT_ADDRESS_PART_COUNT = 2;

/** Returns the detail that best tells a client from another of the same name, short enough for one line. */
export function describeClient({ siteAddress, phone, email }: Client): string | null {
  const addressParts = siteAddress?.split(/\s*[,\n]\s*/, SHORT_ADDRESS_PART_COUNT);
  return addressParts?.join(', ') ?? phone ?? email;
}

import { customType, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Has the millisecond precision of `Date`, so a value survives the round trip through a page cursor. */
export const timestamptz = () => timestamp({ withTimezone: true, precision: 3 });

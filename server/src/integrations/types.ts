import type { Mailer } from './mailer/types';

/** The external services. Features depend on these interfaces, and an entry point supplies the implementations. */
export type Integrations = {
  mailer: Mailer;
};

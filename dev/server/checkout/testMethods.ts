import type { PaymentState } from '../../../server/src/integrations/payments/types';

export const DEBIT_DURATION_MS = 60_000;
export const TEST_METHOD_IDS = ['card', 'declinedCard', 'debit', 'returnedDebit'] as const;

export type TestMethodId = (typeof TEST_METHOD_IDS)[number];

type TestMethod = {
  label: string;
  description: string;
  /** The session's state once the form is submitted. */
  state: PaymentState;
  /** The session's state `DEBIT_DURATION_MS` later. */
  settledState?: PaymentState;
};

export const TEST_METHODS: Record<TestMethodId, TestMethod> = {
  card: { label: 'Card ending in 4242', description: 'Is approved at once', state: 'paid' },
  declinedCard: { label: 'Card ending in 0002', description: 'Is declined', state: 'open' },
  debit: {
    label: 'Bank account ending in 6789',
    description: 'Clears after a minute',
    state: 'processing',
    settledState: 'paid',
  },
  returnedDebit: {
    label: 'Bank account ending in 2227',
    description: 'Fails after a minute',
    state: 'processing',
    settledState: 'failed',
  },
};

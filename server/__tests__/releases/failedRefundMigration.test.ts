import { payments } from '../../src/payments/schema';
import { setUpTestServer } from '../support/setUpServer';
import { readReleaseFixture } from './releaseFixture';

const { dump } = readReleaseFixture('1.0.0');

describe.each([
  { state: 'refundFailed', hasRefundFailed: true },
  { state: 'paid', hasRefundFailed: false },
])('a payment of release 1.0.0 in the state $state', ({ state, hasRefundFailed }) => {
  const server = setUpTestServer({ dump: `${dump}\nUPDATE public.payments SET state = '${state}';` });

  test(`is migrated to hasRefundFailed=${hasRefundFailed}`, async () => {
    const [payment] = await server.context.database.select().from(payments);

    expect(payment.hasRefundFailed).toBe(hasRefundFailed);
  });
});

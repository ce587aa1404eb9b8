import { payments } from '../../src/payments/schema';
import { setUpTestServer } from '../support/setUpServer';
import { readReleaseFixture } from './releaseFixture';

const { dump } = readReleaseFixture('1.0.0');

describe.each([
  { status: 'cancelled', state: 'refundFailed', hasRefundFailed: true },
  { status: 'depositPaid', state: 'refundFailed', hasRefundFailed: false },
  { status: 'cancelled', state: 'paid', hasRefundFailed: false },
])('a $state payment of a $status order of release 1.0.0', ({ status, state, hasRefundFailed }) => {
  const server = setUpTestServer({
    dump: `${dump}
      UPDATE public.orders SET status = '${status}';
      UPDATE public.payments SET state = '${state}';`,
  });

  test(`is migrated to hasRefundFailed=${hasRefundFailed}`, async () => {
    const [payment] = await server.context.database.select().from(payments);

    expect(payment.hasRefundFailed).toBe(hasRefundFailed);
  });
});

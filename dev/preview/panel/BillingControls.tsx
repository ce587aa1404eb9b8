import { PURCHASE_OUTCOMES, type FakeBilling } from '../../fakes/billing';
import { Checkbox, Select } from './controls';

export function BillingControls({ billing }: { billing: FakeBilling }) {
  return (
    <>
      <h2>App store</h2>
      <Checkbox label="Available" value={billing.isAvailable} />
      <Checkbox label="This account pays for the team" value={billing.isTeamPayer} />
      <Select label="Next purchase" options={PURCHASE_OUTCOMES} value={billing.purchaseOutcome} />
      <button type="button" onClick={billing.approvePendingPurchases}>
        Approve pending purchases
      </button>
    </>
  );
}

type PeriodWords = { priceSuffix: string; frequency: string };

const UNITS: Record<string, { name: string; frequency: string }> = {
  D: { name: 'day', frequency: 'daily' },
  W: { name: 'week', frequency: 'weekly' },
  M: { name: 'month', frequency: 'monthly' },
  Y: { name: 'year', frequency: 'yearly' },
};

/** `billingPeriod` is an ISO 8601 duration with one unit: "P1M" gives "a month" and "monthly". */
export function describeBillingPeriod(billingPeriod: string): PeriodWords {
  const unitCount = Number(billingPeriod.slice(1, -1));
  const { name, frequency } = UNITS[billingPeriod.slice(-1)];
  if (unitCount === 1) {
    return { priceSuffix: `a ${name}`, frequency };
  }
  const interval = `every ${unitCount} ${name}s`;
  return { priceSuffix: interval, frequency: interval };
}

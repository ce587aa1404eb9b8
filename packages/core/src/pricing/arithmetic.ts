import Big from 'big.js';

// Big keeps decimal products exact: in binary floating point, a half cent can round down.

export function getPercentOf(cents: Big.BigSource, percent: number): Big {
  return Big(cents).times(percent).div(100);
}

export function addPercent(cents: Big.BigSource, percent: number): Big {
  return getPercentOf(cents, percent).plus(cents);
}

export function roundToCent(cents: Big): number {
  // A negative amount can round to -0, which would be formatted as "-$0.00".
  return cents.round(0, Big.roundHalfUp).toNumber() || 0;
}

export function floorToCent(cents: Big): number {
  return cents.round(0, cents.lt(0) ? Big.roundUp : Big.roundDown).toNumber();
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}

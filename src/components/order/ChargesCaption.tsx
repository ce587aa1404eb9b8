import { formatMoney, type OrderCharges } from '@patiowright/core';
import { useIsContractor } from '../../hooks/useIsContractor';
import { Text } from '../Text';

type ChargesCaptionProps = { charges: OrderCharges; quoteTotalCents: number };

/** Explains why the manufacturer's amounts differ from the quote's. */
export function ChargesCaption({ charges, quoteTotalCents }: ChargesCaptionProps) {
  const isContractor = useIsContractor();
  if (quoteTotalCents === charges.manufacturerTotalCents) {
    return null;
  }
  const additions = isContractor ? 'markup, tax and custom lines' : 'tax and custom lines';
  return (
    <Text variant="caption" color="textSecondary">
      {`The quote’s ${formatMoney(quoteTotalCents)} also covers any ${additions}.`}
      {charges.isDepositCapped && ' Its deposit is more than the manufacturer is owed, so you pay only their total.'}
    </Text>
  );
}

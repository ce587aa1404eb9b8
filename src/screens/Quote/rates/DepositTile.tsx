import { formatMoney, type QuoteSettings } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { tileStyles } from './tileStyles';

type DepositTileProps = { settings: QuoteSettings; onPress: () => void };

export function DepositTile({ settings: { depositPct, fixedDepositCents }, onPress }: DepositTileProps) {
  const amountStyle = useIsNarrowWindow() ? styles.fullRow : styles.fitted;
  const amountText = fixedDepositCents ? formatMoney(fixedDepositCents).replace(/\.00$/, '') : null;
  return (
    <Card
      aria-label={`Deposit, ${amountText ?? `${depositPct}%`}`}
      onPress={onPress}
      style={[tileStyles.tile, amountText !== null && amountStyle]}
    >
      <Row gap="xxsmall">
        <Text variant="caption" color="textSecondary">
          Deposit
        </Text>
        <Icon name="chevron-down" size="xsmall" color="textSecondary" />
      </Row>
      <Row gap="xsmall">
        <Text variant="control">{amountText ?? depositPct}</Text>
        {amountText === null && (
          <Text variant="control" color="textSecondary">
            %
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fitted: { flexGrow: 0, flexBasis: 'auto', minWidth: '32%' },
  fullRow: { flexBasis: '100%' },
});

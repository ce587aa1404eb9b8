import { formatDate, FREE_DESIGN_LIMIT, PLAN_LABELS, type Team } from '@patiowright/core';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getHeroImage } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDesignQuota } from '../../hooks/useDesignQuota';
import { useMe } from '../../hooks/useMe';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function formatPlanStatus({ planRenewsAt, isPlanRenewing }: Team, designCount: number): string {
  if (planRenewsAt === null) {
    return `${designCount} of ${FREE_DESIGN_LIMIT} designs used`;
  }
  return `${isPlanRenewing ? 'Renews' : 'Ends'} ${formatDate(planRenewsAt)}`;
}

export function CurrentPlanCard() {
  const { team } = useMe();
  const { designCount } = useDesignQuota();
  const { colors, dark } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Upgrade')} style={[styles.card, { backgroundColor: colors.scene }]}>
      <Column gap="xxsmall" isFlexible style={styles.text}>
        <Text variant="title">{PLAN_LABELS[team.plan]} plan</Text>
        <Text variant="caption" color="textSecondary">
          {formatPlanStatus(team, designCount)}
        </Text>
        <Row gap="xxsmall" style={styles.action}>
          <Text variant="label" weight="semibold" color="onPrimaryContainer">
            {team.plan === 'free' ? 'Upgrade' : 'View plan'}
          </Text>
          <Icon name="chevron-right" size="small" color="onPrimaryContainer" />
        </Row>
      </Column>
      <View aria-hidden style={styles.imageFrame}>
        <Image source={getHeroImage(dark)} style={styles.image} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { padding: SPACING.large, paddingRight: 0 },
  action: { marginTop: SPACING.small },
  imageFrame: { width: '42%', maxWidth: 180, aspectRatio: 4 / 3, marginRight: SPACING.small },
  image: { width: '100%', height: '100%' },
});

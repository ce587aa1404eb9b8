import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FloatingPill } from '../../../components/FloatingPill';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../constants/layout';
import { useDuplicateDesign } from '../../../hooks/useDuplicateDesign';

type LockNoticeProps = { designId: string; holderName: string; onDuplicated: (designId: string) => void };

export function LockNotice({ designId, holderName, onDuplicated }: LockNoticeProps) {
  const { isLocked, duplicateDesign } = useDuplicateDesign(designId, onDuplicated);
  return (
    <FloatingPill style={styles.notice}>
      <Icon name="lock-outline" />
      <Text role="alert" numberOfLines={2} isFlexible>{`Being edited by ${holderName}`}</Text>
      <Button label="Duplicate" variant="dark" isCompact isLocked={isLocked} onPress={duplicateDesign} />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.small, padding: SPACING.small, paddingLeft: SPACING.large, borderRadius: RADII.card },
});

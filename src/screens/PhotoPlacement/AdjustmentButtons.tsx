import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { StepButton } from '../../components/stepperParts/StepButton';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { KitchenControls } from './kitchenControls';

const SCALE_STEP = 1.06;
const TURN_STEP_DEG = 6;
const TILT_STEP_DEG = 2;

type Step = { label: string; icon: IconName; onPress: () => void };

function StepGroup({ title, steps }: { title: string; steps: Step[] }) {
  const { colors } = useAppTheme();
  return (
    <Column gap="xsmall" isFlexible>
      <Text variant="caption" color="textSecondary" align="center">
        {title}
      </Text>
      <Row align="stretch" justify="space-evenly" style={[styles.steps, { backgroundColor: colors.surfaceMuted }]}>
        {steps.map(step => (
          <StepButton key={step.label} {...step} isAtLimit={false} />
        ))}
      </Row>
    </Column>
  );
}

export function AdjustmentButtons({
  controls: { scaleKitchen, turnKitchen, tiltKitchen },
}: {
  controls: KitchenControls;
}) {
  return (
    <Row>
      <StepGroup
        title="Size"
        steps={[
          { label: 'Smaller', icon: 'minus', onPress: () => scaleKitchen(1 / SCALE_STEP) },
          { label: 'Larger', icon: 'plus', onPress: () => scaleKitchen(SCALE_STEP) },
        ]}
      />
      <StepGroup
        title="Turn"
        steps={[
          { label: 'Turn left', icon: 'rotate-left', onPress: () => turnKitchen(-TURN_STEP_DEG) },
          { label: 'Turn right', icon: 'rotate-right', onPress: () => turnKitchen(TURN_STEP_DEG) },
        ]}
      />
      <StepGroup
        title="Tilt"
        steps={[
          { label: 'View from lower', icon: 'chevron-down', onPress: () => tiltKitchen(-TILT_STEP_DEG) },
          { label: 'View from higher', icon: 'chevron-up', onPress: () => tiltKitchen(TILT_STEP_DEG) },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ steps: { gap: 0, height: MIN_TOUCH_SIZE, borderRadius: RADII.control } });

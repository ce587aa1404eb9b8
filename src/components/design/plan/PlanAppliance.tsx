import type { ModelType } from '@patiowright/core';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { PlanArea } from './planFrame';

const ROUND_MODEL_TYPES: ModelType[] = ['kamado', 'domeOven'];
const SINK_MODEL_TYPES: ModelType[] = ['dropInSink', 'apronSink'];

const CORNER_RADIUS = 3;
const DRAIN_RADIUS = 1.5;
const GRATE_SPACING = 4;
const VENT_TO_BODY_RATIO = 0.3;

type PlanApplianceProps = { modelType: ModelType; area: PlanArea };

/** The symbol of a top-mounted product, as seen from above. */
export function PlanAppliance({ modelType, area }: PlanApplianceProps) {
  const { colors } = useAppTheme();
  const center = { cx: area.x + area.width / 2, cy: area.y + area.height / 2 };
  const radius = Math.min(area.width, area.height) / 2;

  if (SINK_MODEL_TYPES.includes(modelType)) {
    return (
      <G>
        <Rect {...area} rx={CORNER_RADIUS} fill={colors.border} stroke={colors.textSecondary} />
        <Circle {...center} r={DRAIN_RADIUS} fill={colors.textSecondary} />
      </G>
    );
  }
  if (ROUND_MODEL_TYPES.includes(modelType)) {
    return (
      <G fill={colors.primary}>
        <Circle {...center} r={radius} />
        <Circle {...center} r={radius * VENT_TO_BODY_RATIO} stroke={colors.primaryContainer} />
      </G>
    );
  }
  return (
    <G>
      <Rect {...area} rx={CORNER_RADIUS} fill={colors.primary} />
      <Path d={buildGratePath(area)} stroke={colors.primaryContainer} strokeLinecap="round" />
    </G>
  );
}

function buildGratePath({ x, y, width, height }: PlanArea): string {
  const gapCount = Math.max(Math.round(width / GRATE_SPACING), 2);
  const barPositions = Array.from({ length: gapCount - 1 }, (_bar, index) => x + ((index + 1) * width) / gapCount);
  return barPositions.map(barX => `M${barX} ${y + GRATE_SPACING}V${y + height - GRATE_SPACING}`).join('');
}

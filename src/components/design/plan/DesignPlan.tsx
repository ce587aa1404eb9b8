import {
  getItemPlanOutlines,
  getPlanBounds,
  getPlanOutlines,
  type DesignSpec,
  type PlanOutline,
} from '@patiowright/core';
import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useCatalog } from '../../../hooks/useCatalog';
import { areProductsKnown } from '../../../store/designs/areProductsKnown';
import { PlanAppliance } from './PlanAppliance';
import { PlanDimensions } from './PlanDimensions';
import { buildAreasPath, createPlanProjection, listStoolOutlines, PLAN_VIEW_SIZE } from './planFrame';

const { width: VIEW_WIDTH, height: VIEW_HEIGHT } = PLAN_VIEW_SIZE;
const GRID_SPACING = 15;
const GRID_OPACITY = 0.35;
const OUTLINE_WIDTH = 2.5;
const SHADOW_TRANSFORM = 'translate(3 4)';

const GRID_PATH = Array.from({ length: VIEW_WIDTH / GRID_SPACING }, (_line, index) => (index + 0.5) * GRID_SPACING)
  .map(position => `M${position} 0V${VIEW_HEIGHT}M0 ${position}H${VIEW_WIDTH}`)
  .join('');

type DesignPlanProps = { spec: DesignSpec; hasDimensions: boolean };

const isRaised = ({ kind }: PlanOutline) => kind === 'bar' || kind === 'backsplash';

function PlanSvg({ spec, hasDimensions }: DesignPlanProps) {
  const { colors } = useAppTheme();
  const catalog = useCatalog();
  const projectArea = createPlanProjection(spec);
  const outlines = getPlanOutlines(spec);
  const structurePath = buildAreasPath(outlines.map(projectArea));
  const itemOutlines = areProductsKnown({ spec }, catalog) ? getItemPlanOutlines(spec, catalog) : [];
  const stools = listStoolOutlines(spec).map(projectArea);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} preserveAspectRatio="xMidYMid slice">
      <Path d={GRID_PATH} stroke={colors.borderStrong} opacity={GRID_OPACITY} />
      <G fill={colors.borderStrong}>
        {stools.map((stool, index) => (
          <Rect key={index} {...stool} rx={stool.width / 2} stroke={colors.textSecondary} />
        ))}
        <Path d={structurePath} transform={SHADOW_TRANSFORM} />
      </G>
      {/* The fill covers the inner half of the stroke and the joints between the parts, which leaves one outline. */}
      <Path d={structurePath} stroke={colors.text} strokeWidth={OUTLINE_WIDTH} strokeLinejoin="round" />
      <Path d={structurePath} fill={colors.surfaceRaised} />
      <Path d={buildAreasPath(outlines.filter(isRaised).map(projectArea))} fill={colors.border} />
      {itemOutlines.map(outline => (
        <PlanAppliance key={outline.item.id} modelType={outline.product.modelType} area={projectArea(outline)} />
      ))}
      {hasDimensions && <PlanDimensions spec={spec} bounds={projectArea(getPlanBounds(spec))} stools={stools} />}
    </Svg>
  );
}

/** The kitchen from above, filling its parent. */
export const DesignPlan = memo(PlanSvg);

import { buildOverallDrawing, buildSectionDrawing, type DesignSpec, type Section } from '@patiowright/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { ColumnPair } from '../../components/ColumnPair';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { BORDER_WIDTH, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { CutoutSchedule } from './CutoutSchedule';
import { DRAWING_INSET, DrawingCard } from './DrawingCard';

/** Two views of this shape fit on a phone's screen together. */
const SECTION_VIEW_ASPECT_RATIO = 1.5;

type DrawingSheetViewProps = {
  spec: DesignSpec;
  /** Undefined for the overall plan. */
  section: Section | undefined;
};

export function DrawingSheetView({ spec, section }: DrawingSheetViewProps) {
  const catalog = useCatalog();
  const { width: windowWidth } = useWindowDimensions();
  const isLandscape = useIsLandscapeWindow();
  const contentWidth = windowWidth - 2 * SCREEN_PADDING;
  const columnWidth = isLandscape ? (contentWidth - SPACING.xlarge) / 2 : contentWidth;
  const width = columnWidth - 2 * (BORDER_WIDTH + DRAWING_INSET);
  const height = section ? width / SECTION_VIEW_ASPECT_RATIO : width;

  const { views, specifications, schedule } = useMemo(() => {
    const options = { catalog, size: { width, height } };
    return section ? buildSectionDrawing(spec, section, options) : buildOverallDrawing(spec, options);
  }, [spec, section, catalog, width, height]);

  const drawings = views.map(view => <DrawingCard key={view.title} view={view} drawingWidth={width} />);
  const tables = (
    <>
      <CutoutSchedule entries={schedule} />
      <Card isPadded>
        <Text role="heading" weight="semibold">
          Specifications
        </Text>
        {specifications.map(({ label, value }) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </Card>
    </>
  );
  return (
    <ScrollBody>
      <ColumnPair first={drawings} second={tables} />
    </ScrollBody>
  );
}

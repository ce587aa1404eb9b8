import { buildOverallDrawing, buildSectionDrawing, type DesignSpec, type Section } from '@patiowright/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ScrollBody } from '../../components/ScrollBody';
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../constants/layout';
import { useCatalog } from '../../hooks/useCatalog';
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
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const width = screenWidth - 2 * (SCREEN_PADDING + BORDER_WIDTH + DRAWING_INSET);

  const { views, specifications, schedule } = useMemo(
    () =>
      section
        ? buildSectionDrawing(spec, section, { catalog, size: { width, height: width / SECTION_VIEW_ASPECT_RATIO } })
        : buildOverallDrawing(spec, { catalog, size: { width, height: width } }),
    [spec, section, catalog, width],
  );

  return (
    <ScrollBody>
      {views.map(view => (
        <DrawingCard key={view.title} view={view} drawingWidth={width} />
      ))}
      <CutoutSchedule entries={schedule} />
      <Card isPadded>
        {specifications.map(({ label, value }) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </Card>
    </ScrollBody>
  );
}

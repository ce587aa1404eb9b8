import {
  createDesignSpec,
  DESIGN_TEMPLATES,
  getOverallSize,
  type DesignTemplate,
  type Layout,
} from '@patiowright/core';
import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { HorizontalScroll } from '../../components/HorizontalScroll';
import { getLayoutImage, getTemplateImage } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import { useFontScale } from '../../hooks/useFontScale';
import { StartingPointCard } from './StartingPointCard';

/** On a phone, part of the third card stays in view to show that the row scrolls. */
const MIN_CARD_WIDTH = 170;

type TemplatePickerProps = {
  layout: Layout;
  /** Null stands for the layout's empty sections. */
  value: DesignTemplate | null;
  onChange: (template: DesignTemplate | null) => void;
};

function listTemplatesByWidth(layout: Layout): DesignTemplate[] {
  return DESIGN_TEMPLATES.filter(template => template.spec.layout === layout).sort(
    (first, second) => getOverallSize(first.spec).widthIn - getOverallSize(second.spec).widthIn,
  );
}

export function TemplatePicker({ layout, value, onChange }: TemplatePickerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const cardWidth = MIN_CARD_WIDTH * useFontScale();

  const selectTemplate = (template: DesignTemplate | null, index: number) => {
    scrollRef.current?.scrollTo({ x: index * (cardWidth + SPACING.small), animated: !isMotionReduced });
    onChange(template);
  };

  return (
    <HorizontalScroll
      key={layout}
      ref={scrollRef}
      role="radiogroup"
      aria-label="Start from"
      contentContainerStyle={styles.cards}
    >
      {[null, ...listTemplatesByWidth(layout)].map((template, index) => (
        <StartingPointCard
          key={template?.id ?? 'empty'}
          name={template?.name ?? 'Empty'}
          spec={template?.spec ?? createDesignSpec(layout)}
          image={template ? getTemplateImage(template.id) : getLayoutImage(layout)}
          width={cardWidth}
          isSelected={template === value}
          onPress={() => selectTemplate(template, index)}
        />
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({ cards: { flexGrow: 1 } });

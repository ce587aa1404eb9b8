import {
  createDesignSpec,
  DESIGN_TEMPLATES,
  getOverallSize,
  type DesignTemplate,
  type Layout,
} from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { HorizontalScroll } from '../../components/HorizontalScroll';
import { getLayoutImage, getTemplateImage } from '../../constants/images';
import { StartingPointCard } from './StartingPointCard';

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
  return (
    <HorizontalScroll key={layout} role="radiogroup" aria-label="Start from" contentContainerStyle={styles.cards}>
      <StartingPointCard
        name="Empty"
        spec={createDesignSpec(layout)}
        image={getLayoutImage(layout)}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {listTemplatesByWidth(layout).map(template => (
        <StartingPointCard
          key={template.id}
          name={template.name}
          spec={template.spec}
          image={getTemplateImage(template.id)}
          isSelected={template === value}
          onPress={() => onChange(template)}
        />
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({ cards: { flexGrow: 1 } });

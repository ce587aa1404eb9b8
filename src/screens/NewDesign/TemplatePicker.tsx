import {
  createDesignSpec,
  DESIGN_TEMPLATES,
  formatLength,
  formatWholeDollars,
  getOverallSize,
  getSeatCount,
  type DesignSpec,
  type DesignTemplate,
  type Layout,
} from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { HorizontalScroll } from '../../components/HorizontalScroll';
import { getLayoutImage, getTemplateImage } from '../../constants/images';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useMe } from '../../hooks/useMe';
import { StartingPointCard } from './StartingPointCard';

const SECTION_COUNT_WORDS = ['One', 'Two', 'Three'];

type TemplatePickerProps = {
  layout: Layout;
  /** Null stands for the layout's empty sections. */
  value: DesignTemplate | null;
  onChange: (template: DesignTemplate | null) => void;
};

export function TemplatePicker({ layout, value, onChange }: TemplatePickerProps) {
  return (
    <HorizontalScroll key={layout} role="radiogroup" aria-label="Start from" contentContainerStyle={styles.cards}>
      <StartingPointCard
        name="Empty"
        summary={describeSections(createDesignSpec(layout))}
        image={getLayoutImage(layout)}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {DESIGN_TEMPLATES.filter(template => template.spec.layout === layout).map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          isSelected={template === value}
          onPress={() => onChange(template)}
        />
      ))}
    </HorizontalScroll>
  );
}

type TemplateCardProps = { template: DesignTemplate; isSelected: boolean; onPress: () => void };

function TemplateCard({ template: { id, name, spec }, ...cardProps }: TemplateCardProps) {
  const priceCents = useDesignPrice(spec, useMe().team.quoteDefaults.markupPct);
  const summary = `${describeCapacity(spec)} · ${formatWholeDollars(priceCents)}`;
  return <StartingPointCard {...cardProps} name={name} summary={summary} image={getTemplateImage(id)} />;
}

function describeSections({ sections }: DesignSpec): string {
  const noun = sections.length === 1 ? 'section' : 'sections';
  return `${SECTION_COUNT_WORDS[sections.length - 1]} ${formatLength(sections[0].widthIn)} ${noun}`;
}

function describeCapacity(spec: DesignSpec): string {
  const seatCount = spec.sections.reduce((count, section) => count + getSeatCount(spec, section), 0);
  return seatCount > 0 ? `Seats ${seatCount}` : `${formatLength(getOverallSize(spec).widthIn)} wide`;
}

const styles = StyleSheet.create({ cards: { flexGrow: 1 } });

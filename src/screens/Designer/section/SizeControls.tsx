import {
  formatLength,
  getOverallLengthIn,
  getWidthForOverallLengthIn,
  INCHES_PER_FOOT,
  SECTION_WIDTH_LIMITS,
} from '@patiowright/core';
import { useDesignField } from '../useDesignField';
import { LengthRow } from './LengthRow';
import type { SectionControlsProps } from './types';

const FEET_ENTRY = { formatValue: formatLength, maxBareFeet: SECTION_WIDTH_LIMITS.maxIn / INCHES_PER_FOOT };

export function SizeControls({ editor, section }: SectionControlsProps) {
  const spec = useDesignField(editor.designId, 'spec');
  const resize = { type: 'resizeSection', sectionId: section.id } as const;
  const overallLengthIn = getOverallLengthIn(spec, section);

  return (
    <>
      <LengthRow
        {...FEET_ENTRY}
        editor={editor}
        label="Width"
        description={`${section.widthIn} in · tap to type`}
        lengthIn={section.widthIn}
        createCommand={widthIn => ({ ...resize, widthIn })}
      />
      {overallLengthIn !== section.widthIn && (
        <LengthRow
          {...FEET_ENTRY}
          editor={editor}
          label="Overall length"
          description={spec.layout === 'straight' ? 'All sections' : 'With the corner'}
          lengthIn={overallLengthIn}
          createCommand={lengthIn => ({ ...resize, widthIn: getWidthForOverallLengthIn(spec, section, lengthIn) })}
        />
      )}
      <LengthRow
        editor={editor}
        label="Height"
        lengthIn={section.heightIn}
        createCommand={heightIn => ({ ...resize, heightIn })}
      />
      <LengthRow
        editor={editor}
        label="Depth"
        lengthIn={section.depthIn}
        createCommand={depthIn => ({ ...resize, depthIn })}
      />
    </>
  );
}

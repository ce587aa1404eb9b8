import {
  DEFAULT_OVERHANG_IN,
  getSeatCount,
  type DesignCommand,
  type DesignSpec,
  type Section,
} from '@patiowright/core';
import { useDesignField } from '../useDesignField';
import { FeatureSwitch } from './FeatureSwitch';
import { LengthRow } from './LengthRow';
import type { SectionControlsProps } from './types';

export function OverhangControls({ editor, section }: SectionControlsProps) {
  const spec = useDesignField(editor.designId, 'spec');
  const createCommand = (overhangIn: number): DesignCommand => ({
    type: 'setOverhang',
    sectionId: section.id,
    overhangIn,
  });

  return (
    <FeatureSwitch
      editor={editor}
      label="Seating overhang"
      description={describeSeating(spec, section)}
      isOn={section.overhangIn > 0}
      createCommand={isOn => createCommand(isOn ? DEFAULT_OVERHANG_IN : 0)}
    >
      <LengthRow editor={editor} label="Overhang depth" lengthIn={section.overhangIn} createCommand={createCommand} />
    </FeatureSwitch>
  );
}

function describeSeating(spec: DesignSpec, section: Section): string {
  if (section.overhangIn === 0) {
    return 'Room for stools at the back';
  }
  const seatCount = getSeatCount(spec, section);
  return seatCount > 0 ? `Seats ${seatCount}` : 'Too shallow for stools';
}

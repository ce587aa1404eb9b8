import { DEFAULT_BACKSPLASH_IN, type DesignCommand } from '@patiowright/core';
import { FeatureSwitch } from './FeatureSwitch';
import { LengthRow } from './LengthRow';
import type { SectionControlsProps } from './types';

export function BacksplashControls({ editor, section }: SectionControlsProps) {
  const createCommand = (backsplashIn: number): DesignCommand => ({
    type: 'setBacksplash',
    sectionId: section.id,
    backsplashIn,
  });

  return (
    <FeatureSwitch
      editor={editor}
      label="Backsplash"
      description={section.stepUp ? 'Replaces the raised bar' : 'Along the back edge'}
      isOn={section.backsplashIn > 0}
      createCommand={isOn => createCommand(isOn ? DEFAULT_BACKSPLASH_IN : 0)}
    >
      <LengthRow
        editor={editor}
        label="Backsplash height"
        lengthIn={section.backsplashIn}
        createCommand={createCommand}
      />
    </FeatureSwitch>
  );
}

import { DEFAULT_STEP_UP } from '@patiowright/core';
import { FeatureSwitch } from './FeatureSwitch';
import { LengthRow } from './LengthRow';
import type { SectionControlsProps } from './types';

export function RaisedBarControls({ editor, section }: SectionControlsProps) {
  const { stepUp } = section;
  const command = { type: 'setStepUp', sectionId: section.id } as const;

  return (
    <FeatureSwitch
      editor={editor}
      label="Raised bar"
      description={section.backsplashIn > 0 ? 'Replaces the backsplash' : 'A step up behind the counter'}
      isOn={stepUp !== undefined}
      createCommand={isOn => ({ ...command, stepUp: isOn ? DEFAULT_STEP_UP : null })}
    >
      {stepUp && (
        <>
          <LengthRow
            editor={editor}
            label="Bar height"
            description="Above the counter"
            lengthIn={stepUp.heightIn}
            createCommand={heightIn => ({ ...command, stepUp: { ...stepUp, heightIn } })}
          />
          <LengthRow
            editor={editor}
            label="Bar depth"
            lengthIn={stepUp.depthIn}
            createCommand={depthIn => ({ ...command, stepUp: { ...stepUp, depthIn } })}
          />
        </>
      )}
    </FeatureSwitch>
  );
}

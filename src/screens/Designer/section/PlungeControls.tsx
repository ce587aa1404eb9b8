import { getDefaultPlunge } from '@patiowright/core';
import { useCatalog } from '../../../hooks/useCatalog';
import { useDesignField } from '../useDesignField';
import { FeatureSwitch } from './FeatureSwitch';
import { LengthRow } from './LengthRow';
import type { SectionControlsProps } from './types';

export function PlungeControls({ editor, section }: SectionControlsProps) {
  const catalog = useCatalog();
  const spec = useDesignField(editor.designId, 'spec');
  const { plunge } = section;
  const command = { type: 'setPlunge', sectionId: section.id } as const;

  return (
    <FeatureSwitch
      editor={editor}
      label="Plunge area"
      description="A lowered shelf for a built-in grill"
      isOn={plunge !== undefined}
      createCommand={isOn => ({ ...command, plunge: isOn ? getDefaultPlunge(spec, section, catalog) : null })}
    >
      {plunge && (
        <>
          <LengthRow
            editor={editor}
            label="Plunge width"
            lengthIn={plunge.widthIn}
            createCommand={widthIn => ({ ...command, plunge: { ...plunge, widthIn } })}
          />
          <LengthRow
            editor={editor}
            label="Plunge drop"
            description="Below the counter"
            lengthIn={plunge.dropIn}
            createCommand={dropIn => ({ ...command, plunge: { ...plunge, dropIn } })}
          />
          <LengthRow
            editor={editor}
            label="Plunge position"
            description="From the left end"
            variant="position"
            lengthIn={plunge.startIn}
            createCommand={startIn => ({ ...command, plunge: { ...plunge, startIn } })}
          />
        </>
      )}
    </FeatureSwitch>
  );
}

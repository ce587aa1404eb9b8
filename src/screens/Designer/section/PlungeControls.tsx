import { findSection, getDefaultPlunge } from '@patiowright/core';
import { useCatalog } from '../../../hooks/useCatalog';
import type { EditActions } from '../useDesignEditor';
import { useDesignField } from '../useDesignField';
import { FeatureSwitch } from './FeatureSwitch';
import { LengthRow } from './LengthRow';

/** Reads the section from the store, so that a `LengthRow` unmounts in the commit that removes the plunge area. */
export function PlungeControls({ editor, sectionId }: { editor: EditActions; sectionId: string }) {
  const catalog = useCatalog();
  const spec = useDesignField(editor.designId, 'spec');
  const section = findSection(spec, sectionId);
  if (!section) {
    return null;
  }
  const { plunge } = section;
  const command = { type: 'setPlunge', sectionId } as const;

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

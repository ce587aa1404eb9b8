import { designNameSchema } from '@patiowright/core';
import { selectLocalDesign } from '../../store/designs/designSelectors';
import { updateDesignDetails } from '../../store/designs/designThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PromptSheet } from '../PromptSheet';

type RenameDesignSheetProps = { designId: string; isOpen: boolean; onClose: () => void };

export function RenameDesignSheet({ designId, ...sheetProps }: RenameDesignSheetProps) {
  const dispatch = useAppDispatch();
  const currentName = useAppSelector(state => selectLocalDesign(state, designId)?.name);
  return (
    <PromptSheet
      {...sheetProps}
      title="Rename design"
      label="Name"
      schema={designNameSchema}
      initialValue={currentName}
      submitLabel="Save name"
      onSubmit={name => dispatch(updateDesignDetails(designId, { name }))}
    />
  );
}

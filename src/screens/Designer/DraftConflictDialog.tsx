import { ConfirmDialog } from '../../components/ConfirmDialog';
import { selectConflictingVersion } from '../../store/designs/designSelectors';
import { updateDraft } from '../../store/drafts/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardChanges } from '../../store/workingDesign/editThunks';

/** Asks which to open when a version was saved elsewhere after the design's draft began. Dismissing keeps the draft. */
export function DraftConflictDialog({ designId }: { designId: string }) {
  const dispatch = useAppDispatch();
  const version = useAppSelector(state => selectConflictingVersion(state, designId));
  if (version === null) {
    return null;
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title="There’s a newer version"
      message={`Version ${version} was saved on another device after you started your draft. Opening it discards your draft. Keep your draft to save it as the next version.`}
      confirmLabel={`Open version ${version}`}
      cancelLabel="Keep my draft"
      onConfirm={() => dispatch(discardChanges(designId))}
      onCancel={() => dispatch(updateDraft(designId, { baseVersion: version }))}
    />
  );
}

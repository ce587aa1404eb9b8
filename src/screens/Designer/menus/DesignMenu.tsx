import {
  createNextSection,
  FUEL_TYPE_LABELS,
  getSectionTitle,
  LAYOUT_LABELS,
  SECTION_COUNT_LIMITS,
} from '@patiowright/core';
import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { useDesignField } from '../useDesignField';
import type { Workspace, WorkspaceProps } from '../useWorkspace';

export function DesignMenu({ workspace }: WorkspaceProps) {
  const { editor, openSheet, closeSheet } = workspace;
  const { designId, spec } = editor;
  const hasUnsavedChanges = useDesignField(designId, 'hasUnsavedChanges');
  const hasSavedVersion = useDesignField(designId, 'savedSpec') !== null;
  const sectionCountLimits = SECTION_COUNT_LIMITS[spec.layout];

  const actions: (MenuAction | false)[] = [
    {
      label: 'Layout',
      description: LAYOUT_LABELS[spec.layout],
      icon: 'floor-plan',
      onPress: () => openSheet({ kind: 'layout' }),
    },
    {
      label: 'Fuel',
      description: FUEL_TYPE_LABELS[spec.fuelType],
      icon: 'fire',
      onPress: () => openSheet({ kind: 'fuel' }),
    },
    {
      label: 'Mirror left to right',
      icon: 'flip-horizontal',
      onPress: () => editor.applyEdit([{ type: 'mirrorDesign' }]),
    },
    spec.sections.length < sectionCountLimits.max && createAddSectionAction(workspace),
    spec.sections.length > sectionCountLimits.min && createRemoveSectionAction(workspace),
    { label: 'Rename', icon: 'pencil-outline', onPress: () => openSheet({ kind: 'rename' }) },
    hasUnsavedChanges &&
      hasSavedVersion && {
        label: 'Discard changes',
        icon: 'restore',
        isDestructive: true,
        onPress: editor.discardChanges,
      },
  ];
  return (
    <ActionSheet
      isOpen
      title="Design options"
      actions={actions.filter(action => action !== false)}
      onClose={closeSheet}
    />
  );
}

function createAddSectionAction({ editor, selection }: Workspace): MenuAction {
  const sectionId = createNextSection(editor.spec.sections).id;
  const onApplied = () => selection.selectTarget({ kind: 'section', sectionId });
  return {
    label: 'Add a section',
    icon: 'plus-box-outline',
    onPress: () => editor.applyEdit([{ type: 'addSection' }], { onApplied }),
  };
}

function createRemoveSectionAction({ editor, selection: { section } }: Workspace): MenuAction {
  const title = getSectionTitle(editor.spec, section);
  return {
    label: `Remove ${title.toLowerCase()}`,
    icon: 'minus-box-outline',
    onPress: () =>
      editor.applyEdit([{ type: 'removeSection', sectionId: section.id }], { undoMessage: `${title} removed` }),
  };
}

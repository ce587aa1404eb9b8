import { formatProductTitle, getSectionTitle, type DesignCommand } from '@patiowright/core';
import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { getOppositeSide, type ItemPart } from '../parts';
import { removePart } from '../removePart';
import type { Workspace, WorkspaceProps } from '../useWorkspace';

export function PartMenu({ workspace }: WorkspaceProps) {
  const {
    editor,
    selection: { part },
    openSheet,
    closeSheet,
  } = workspace;
  if (!part) {
    return null;
  }
  const menuProps = { isOpen: true, title: part.name, onClose: closeSheet };
  const removeAction: MenuAction = {
    label: 'Remove',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => removePart(editor, part),
  };

  if (part.kind === 'plunge') {
    const resizeAction: MenuAction = {
      label: 'Change width or drop',
      icon: 'tune-variant',
      onPress: () => openSheet({ kind: 'plunge' }),
    };
    return <ActionSheet {...menuProps} actions={[resizeAction, removeAction]} />;
  }
  const actions = [...listProductActions(workspace, part), ...listMoveActions(workspace, part), removeAction];
  return <ActionSheet {...menuProps} subtitle={formatProductTitle(part.geometry.product)} actions={actions} />;
}

function listProductActions({ editor, openSheet }: Workspace, { id: itemId, geometry }: ItemPart): MenuAction[] {
  const { isCustomerSupplied = false } = geometry.item;
  return [
    {
      label: 'Replace',
      icon: 'swap-horizontal',
      onPress: () => openSheet({ kind: 'catalog', replacedItem: geometry }),
    },
    {
      label: isCustomerSupplied ? 'Include it in the price' : 'I already own this',
      description: isCustomerSupplied ? 'It is marked as already owned' : 'Stays in the design, but not in the price',
      icon: isCustomerSupplied ? 'tag-plus-outline' : 'tag-off-outline',
      onPress: () =>
        editor.applyEdit([{ type: 'setCustomerSupplied', itemId, isCustomerSupplied: !isCustomerSupplied }]),
    },
  ];
}

function listMoveActions(
  { editor, selection }: Workspace,
  { id: itemId, target, section, geometry }: ItemPart,
): MenuAction[] {
  const moveItem = (command: DesignCommand) =>
    editor.applyEdit([command], { onApplied: () => selection.revealTarget(target) });
  const sideHint = getOppositeSide(geometry.item.sideHint);
  const plungeAction: MenuAction = {
    label: 'Adjust its plunge area',
    icon: 'arrow-expand-horizontal',
    onPress: () => selection.selectTarget({ kind: 'plunge', sectionId: section.id }),
  };
  const sectionActions = editor.spec.sections
    .filter(otherSection => otherSection !== section)
    .map((otherSection): MenuAction => ({
      label: `Move to ${getSectionTitle(editor.spec, otherSection).toLowerCase()}`,
      icon: otherSection.index < section.index ? 'arrow-left' : 'arrow-right',
      onPress: () => moveItem({ type: 'moveItem', itemId, sectionId: otherSection.id }),
    }));

  return [
    ...(geometry.product.requiresPlunge ? [plungeAction] : []),
    {
      label: `Move to the ${sideHint}`,
      icon: 'swap-vertical',
      onPress: () => moveItem({ type: 'moveItem', itemId, sectionId: section.id, sideHint }),
    },
    ...sectionActions,
  ];
}

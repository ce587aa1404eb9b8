import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { ChangeClientSheet } from '../../components/design/ChangeClientSheet';
import { RenameDesignSheet } from '../../components/design/RenameDesignSheet';
import { formatSaveStatus } from '../../components/design/saveStatus';
import { useDuplicateDesign } from '../../hooks/useDuplicateDesign';
import { useIsContractor } from '../../hooks/useIsContractor';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsOnServer } from '../../store/designs/designSelectors';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';
import { DeleteDesignDialog } from './DeleteDesignDialog';

export type DesignOverlay = 'menu' | 'rename' | 'client' | 'delete';

type DesignActionsProps = {
  design: LocalDesign;
  overlay: DesignOverlay | null;
  onOpen: (overlay: DesignOverlay) => void;
  onClose: () => void;
};

/** The menu of a design card, and the sheets and dialogs that it leads to. */
export function DesignActions({ design, overlay, onOpen, onClose }: DesignActionsProps) {
  const navigation = useAppNavigation();
  const isContractor = useIsContractor();
  const isOnline = useIsOnline();
  const isOnServer = useAppSelector(state => selectIsOnServer(state, design.id));
  const { showToast } = useToast();
  const { isLocked, duplicateDesign } = useDuplicateDesign(design.id, designId =>
    showToast({
      message: 'Design duplicated',
      action: { label: 'Open', onPress: () => navigation.navigate('Designer', { designId }) },
    }),
  );

  const needsConnection = !isOnline && isOnServer;
  const availability = needsConnection ? { isDisabled: true, description: 'Needs a connection' } : {};
  const clientAction: MenuAction = { label: 'Change client', icon: 'account-outline', onPress: () => onOpen('client') };
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => onOpen('rename'), ...availability },
    ...(isContractor ? [{ ...clientAction, ...availability }] : []),
    { label: 'Duplicate', icon: 'content-copy', onPress: duplicateDesign, isLocked },
    { label: 'Versions', icon: 'history', onPress: () => navigation.navigate('Versions', { designId: design.id }) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: () => onOpen('delete'),
      isDestructive: true,
      ...availability,
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={design.name}
        titleVariant="heading"
        subtitle={formatSaveStatus(design)}
        actions={actions}
        onClose={onClose}
      />
      <RenameDesignSheet isOpen={overlay === 'rename'} designId={design.id} onClose={onClose} />
      <ChangeClientSheet isOpen={overlay === 'client'} design={design} onClose={onClose} />
      {overlay === 'delete' && <DeleteDesignDialog design={design} onClose={onClose} />}
    </>
  );
}

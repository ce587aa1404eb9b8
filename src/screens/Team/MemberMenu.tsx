import { getUserName, type TeamMember, type TeamRole } from '@patiowright/core';
import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { useMe } from '../../hooks/useMe';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateMemberMutation } from '../../store/api/teamApi';

const ROLE_ACTIONS: Record<TeamRole, Pick<MenuAction, 'label' | 'icon'>> = {
  admin: { label: 'Make admin', icon: 'shield-account-outline' },
  member: { label: 'Make member', icon: 'account-outline' },
};

type MemberMenuProps = { member: TeamMember; onRemove: () => void; onClose: () => void };

export function MemberMenu({ member, onRemove, onClose }: MemberMenuProps) {
  const isSelf = useMe().user.id === member.userId;
  const [updateMember] = useUpdateMemberMutation();
  const showResultToast = useResultToast();
  const newRole = member.role === 'admin' ? 'member' : 'admin';

  const roleAction: MenuAction = {
    ...ROLE_ACTIONS[newRole],
    description: TEAM_ROLE_TEXTS[newRole].description,
    onPress: async () => showResultToast(await updateMember({ userId: member.userId, role: newRole }), 'Role changed'),
  };
  const removeAction: MenuAction = {
    label: 'Remove from team',
    icon: 'account-remove-outline',
    isDestructive: true,
    onPress: onRemove,
  };

  return (
    <ActionSheet
      titleVariant="heading"
      isOpen
      title={getUserName(member)}
      subtitle={`${TEAM_ROLE_TEXTS[member.role].label} · ${member.email}`}
      actions={isSelf ? [roleAction] : [roleAction, removeAction]}
      onClose={onClose}
    />
  );
}

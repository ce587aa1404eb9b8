import { getUserName, isLastAdmin, type TeamMember } from '@patiowright/core';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { StatusBadge } from '../../components/StatusBadge';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { useMe } from '../../hooks/useMe';
import { MemberMenu } from './MemberMenu';
import { RemoveMemberDialog } from './RemoveMemberDialog';

type MemberListProps = { members: TeamMember[]; isEditable: boolean };
type MemberRowProps = { member: TeamMember; hasMenu: boolean; onMenuPress: () => void };

export function MemberList({ members, isEditable }: MemberListProps) {
  const [menuMember, setMenuMember] = useState<TeamMember | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<TeamMember | null>(null);

  return (
    <>
      <ListSection title="Members">
        {members.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            hasMenu={isEditable && !isLastAdmin(members, member.userId)}
            onMenuPress={() => setMenuMember(member)}
          />
        ))}
      </ListSection>
      {menuMember && (
        <MemberMenu
          member={menuMember}
          onRemove={() => setMemberToRemove(menuMember)}
          onClose={() => setMenuMember(null)}
        />
      )}
      {memberToRemove && (
        <RemoveMemberDialog
          userId={memberToRemove.userId}
          title="Remove from the team?"
          message={`${getUserName(memberToRemove)} will lose access right away. The work they saved stays with the team.`}
          confirmLabel="Remove"
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

function MemberRow({ member, hasMenu, onMenuPress }: MemberRowProps) {
  const isSelf = useMe().user.id === member.userId;
  const name = getUserName(member);
  return (
    <ListRow
      title={isSelf ? `${name} (you)` : name}
      subtitle={member.email}
      leading={<Avatar name={name} tone={isSelf ? 'primary' : 'neutral'} />}
      trailing={member.role === 'admin' && <StatusBadge label={TEAM_ROLE_TEXTS.admin.label} />}
      control={
        hasMenu && (
          <IconButton
            icon="dots-horizontal"
            color="textSecondary"
            label={`Options for ${name}`}
            onPress={onMenuPress}
          />
        )
      }
    />
  );
}

import { getUserName, isLastAdmin, TEAM_ROLES, type TeamMember, type TeamRole } from '@patiowright/core';
import { useState } from 'react';
import { ListSection } from '../../components/ListSection';
import { useMe } from '../../hooks/useMe';
import { MemberMenu } from './MemberMenu';
import { PersonRow } from './PersonRow';
import { RemoveMemberDialog } from './RemoveMemberDialog';

const SECTION_TITLES: Record<TeamRole, string> = { admin: 'Admins', member: 'Members' };

type MemberListProps = { members: TeamMember[]; isEditable: boolean };
type MemberRowProps = { member: TeamMember; hasMenu: boolean; onMenuPress: () => void };

export function MemberList({ members, isEditable }: MemberListProps) {
  const [menuMember, setMenuMember] = useState<TeamMember | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<TeamMember | null>(null);
  const roles = TEAM_ROLES.filter(role => members.some(member => member.role === role));

  return (
    <>
      {roles.map(role => (
        <ListSection key={role} title={SECTION_TITLES[role]}>
          {members
            .filter(member => member.role === role)
            .map(member => (
              <MemberRow
                key={member.userId}
                member={member}
                hasMenu={isEditable && !isLastAdmin(members, member.userId)}
                onMenuPress={() => setMenuMember(member)}
              />
            ))}
        </ListSection>
      ))}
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
    <PersonRow
      name={name}
      title={isSelf ? `${name} (you)` : name}
      detail={member.email}
      tone={isSelf ? 'primary' : 'neutral'}
      onOpenMenu={hasMenu ? onMenuPress : undefined}
    />
  );
}

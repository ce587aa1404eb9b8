import { useState } from 'react';
import { Button } from '../../components/Button';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryListSkeleton } from '../../components/SummaryListSkeleton';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { useMe } from '../../hooks/useMe';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { useGetTeamQuery } from '../../store/api/teamApi';
import { InviteSheet } from './InviteSheet';
import { LeaveTeamButton } from './LeaveTeamButton';
import { MemberList } from './MemberList';
import { NoTeammatesCard } from './NoTeammatesCard';
import { SentInvitationList } from './SentInvitationList';
import { TeamCard } from './TeamCard';

const TEAM_CARD_HEIGHT = 98;

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { user } = useMe();
  const query = useGetTeamQuery();
  const refreshTeam = useRefresh(['Team', 'Me']);
  const [isInviting, setIsInviting] = useState(false);
  const header = <ScreenHeader title="Team" onBack={navigation.goBack} />;

  if (!query.data) {
    const skeleton = <SummaryListSkeleton label="Loading the team" summaryHeight={TEAM_CARD_HEIGHT} />;
    return <QueryPlaceholder header={header} skeleton={skeleton} query={query} />;
  }

  const { members, invitations } = query.data;
  // The list is newer than `user.role` when an admin has changed the role since launch.
  const isAdmin = members.some(member => member.userId === user.id && member.role === 'admin');
  const hasTeammates = members.length > 1;
  const inviteButton = <Button label="Invite a teammate" icon="plus" onPress={() => setIsInviting(true)} />;

  return (
    <>
      <TwoColumnScreen
        header={header}
        footer={isAdmin && inviteButton}
        onRefresh={refreshTeam}
        first={
          <>
            <TeamCard team={query.data} isEditable={isAdmin} />
            <MemberList members={members} isEditable={isAdmin} />
          </>
        }
        second={
          <>
            {invitations.length > 0 && <SentInvitationList invitations={invitations} isEditable={isAdmin} />}
            {!hasTeammates && invitations.length === 0 && <NoTeammatesCard />}
            {hasTeammates && <LeaveTeamButton team={query.data} />}
          </>
        }
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}

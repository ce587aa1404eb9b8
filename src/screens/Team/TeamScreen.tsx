import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { getTemplateImage } from '../../constants/images';
import { useMe } from '../../hooks/useMe';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { useGetTeamQuery } from '../../store/api/teamApi';
import { InviteSheet } from './InviteSheet';
import { LeaveTeamButton } from './LeaveTeamButton';
import { MemberList } from './MemberList';
import { SentInvitationList } from './SentInvitationList';
import { TeamCard } from './TeamCard';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { user } = useMe();
  const query = useGetTeamQuery();
  const refreshTeam = useRefresh(['Team', 'Me']);
  const [isInviting, setIsInviting] = useState(false);
  const header = <ScreenHeader title="Team" onBack={navigation.goBack} />;

  if (!query.data) {
    return <Screen header={header}>{query.error ? <RequestErrorState query={query} /> : <TeamSkeleton />}</Screen>;
  }

  const { members, invitations } = query.data;
  // The list is newer than `user.role` when an admin has changed the role since launch.
  const isAdmin = members.some(member => member.userId === user.id && member.role === 'admin');
  const hasTeammates = members.length > 1;
  const inviteButton = <Button label="Invite a teammate" icon="plus" onPress={() => setIsInviting(true)} />;

  return (
    <Screen header={header} footer={isAdmin && inviteButton}>
      <ScrollBody onRefresh={refreshTeam}>
        <TeamCard team={query.data} isEditable={isAdmin} />
        <MemberList members={members} isEditable={isAdmin} />
        {invitations.length > 0 && <SentInvitationList invitations={invitations} isEditable={isAdmin} />}
        {!hasTeammates && invitations.length === 0 && (
          <Card>
            <EmptyState
              isInline
              image={getTemplateImage('social-island')}
              title="Bring your crew"
              message="Teammates share your clients, designs, orders and subscription."
            />
          </Card>
        )}
        {hasTeammates && <LeaveTeamButton team={query.data} />}
      </ScrollBody>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

function TeamSkeleton() {
  return (
    <ScrollBody>
      <ListSkeleton label="Loading the team" />
    </ScrollBody>
  );
}

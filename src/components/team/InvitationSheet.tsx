import type { ReceivedInvitation } from '@patiowright/core';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ProfileSummary } from '../ProfileSummary';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { useInvitationResponse } from './useInvitationResponse';

type InvitationSheetProps = { invitation: ReceivedInvitation; onClose: () => void };

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const { teamName, inviterName, role } = invitation;
  const response = useInvitationResponse(invitation, onClose);

  const footer = (
    <>
      {response.errorMessage ? <Banner tone="error" message={response.errorMessage} /> : null}
      <Row>
        <Button
          label="Decline"
          variant="secondary"
          isFlexible
          isBusy={response.isDeclining}
          onPress={response.declineInvitation}
        />
        <Button label="Join team" isFlexible isBusy={response.isAccepting} onPress={response.acceptInvitation} />
      </Row>
    </>
  );

  return (
    <Sheet isOpen title="You’re invited" footer={footer} onClose={onClose}>
      <ProfileSummary name={teamName} detail={`Invited by ${inviterName ?? 'a team admin'}`} />
      <ListGroup>
        <ListRow
          title={`Your role: ${TEAM_ROLE_TEXTS[role].label}`}
          subtitle={TEAM_ROLE_TEXTS[role].description}
          leading={<IconTile icon="account-multiple-outline" />}
        />
        <ListRow
          title="Your own work stays separate"
          subtitle="Switch between teams in Account."
          leading={<IconTile icon="swap-horizontal" />}
        />
      </ListGroup>
    </Sheet>
  );
}

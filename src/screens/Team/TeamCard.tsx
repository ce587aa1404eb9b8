import { formatCount, PLAN_LABELS, updateTeamRequestSchema, type TeamDetails } from '@patiowright/core';
import { useState } from 'react';
import { ProfileSummary } from '../../components/ProfileSummary';
import { PromptSheet } from '../../components/PromptSheet';
import { useMe } from '../../hooks/useMe';
import { useUpdateTeamMutation } from '../../store/api/teamApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

type TeamCardProps = { team: TeamDetails; isEditable: boolean };

export function TeamCard({ team, isEditable }: TeamCardProps) {
  const { plan } = useMe().team;
  const [updateTeam] = useUpdateTeamMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function renameTeam(name: string): Promise<string | undefined> {
    const { error } = await updateTeam({ name });
    return error && getErrorMessage(error);
  }

  return (
    <>
      <ProfileSummary
        name={team.name}
        detail={`${formatCount(team.members.length, 'member')} · ${PLAN_LABELS[plan]}`}
        editAction={isEditable ? { label: 'Rename team', onPress: () => setIsRenaming(true) } : undefined}
      />
      <PromptSheet
        isOpen={isRenaming}
        title="Rename team"
        label="Team name"
        initialValue={team.name}
        schema={updateTeamRequestSchema.shape.name}
        fieldProps={{ autoCapitalize: 'words' }}
        onSubmit={renameTeam}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

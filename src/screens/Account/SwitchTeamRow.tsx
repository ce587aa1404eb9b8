import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { useMe } from '../../hooks/useMe';
import { useSwitchTeam } from '../../hooks/useSwitchTeam';

export function SwitchTeamRow() {
  const { user, team } = useMe();
  const switchTeam = useSwitchTeam();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = user.teams.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: TEAM_ROLE_TEXTS[role].label,
    leading: <Avatar name={name} tone={id === team.id ? 'primary' : 'neutral'} />,
  }));

  return (
    <>
      <ListRow
        title="Switch team"
        subtitle={`Working in ${team.name}`}
        maxSubtitleLineCount={2}
        icon="swap-horizontal"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Switch team"
        options={options}
        value={team.id}
        onChange={switchTeam}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

import { formatCount } from '@patiowright/core';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useIsContractor } from '../../hooks/useIsContractor';
import { useMe } from '../../hooks/useMe';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AccountTypeRow } from './AccountTypeRow';
import { SwitchTeamRow } from './SwitchTeamRow';
import { WaitingSavesRow } from './WaitingSavesRow';

export function WorkSection() {
  const { user, team } = useMe();
  const navigation = useAppNavigation();
  const isContractor = useIsContractor();
  // A shared team keeps this row after a change to homeowner, so that its members can still leave.
  const hasTeamRow = isContractor || team.memberIds.length > 1;

  return (
    <ListSection title="Your work">
      {user.teams.length > 1 && <SwitchTeamRow />}
      {hasTeamRow && (
        <ListRow
          title="Team"
          icon="account-group-outline"
          value={formatCount(team.memberIds.length, 'member')}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      {isContractor && (
        <ListRow
          title="Company profile"
          icon="storefront-outline"
          onPress={() => navigation.navigate('CompanyProfile')}
        />
      )}
      <AccountTypeRow />
      <WaitingSavesRow />
    </ListSection>
  );
}

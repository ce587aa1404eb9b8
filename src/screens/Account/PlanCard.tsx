import { formatDate, FREE_DESIGN_LIMIT, PLAN_LABELS, type Team } from '@patiowright/core';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useMe } from '../../hooks/useMe';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function formatPlanStatus({ planRenewsAt, isPlanRenewing, designCount }: Team): string {
  if (planRenewsAt === null) {
    return `${designCount} of ${FREE_DESIGN_LIMIT} designs used`;
  }
  return `${isPlanRenewing ? 'Renews' : 'Ends'} ${formatDate(planRenewsAt)}`;
}

export function PlanCard() {
  const { team } = useMe();
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        title={`${PLAN_LABELS[team.plan]} plan`}
        subtitle={formatPlanStatus(team)}
        leading={<IconTile icon="fire" tone="primary" />}
        trailing={team.plan !== 'proPlus' && <StatusBadge label="Upgrade" tone="primary" />}
        onPress={() => navigation.navigate('Upgrade')}
      />
    </Card>
  );
}

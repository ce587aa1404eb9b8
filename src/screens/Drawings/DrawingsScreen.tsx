import { hasEntitlement } from '@patiowright/core';
import { DesignErrorState } from '../../components/design/DesignErrorState';
import { formatSaveStatus } from '../../components/design/saveStatus';
import { LockedFeatureState } from '../../components/LockedFeatureState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { DrawingsSkeleton } from './DrawingsSkeleton';
import { DrawingTabs } from './DrawingTabs';
import { ExportButton } from './ExportButton';

export function DrawingsScreen({ navigation, route }: ScreenProps<'Drawings'>) {
  const { designId } = route.params;
  const { design, query } = useLocalDesign(designId);
  const isLocked = !hasEntitlement(useMe().team.plan, 'drawings');

  const header = (
    <ScreenHeader
      title="Plans"
      subtitle={design?.name}
      subtitleDetail={design && formatSaveStatus(design)}
      onBack={navigation.goBack}
      actions={design && !isLocked && <ExportButton designId={designId} />}
    />
  );

  if (isLocked) {
    return (
      <Screen isFullWidth header={header}>
        <LockedFeatureState
          feature="drawings"
          title="Plans come with Pro"
          message="Get dimensioned drawings of each section, with every cut-out measured."
          onUpgrade={() => navigation.navigate('Upgrade', { feature: 'drawings' })}
        />
      </Screen>
    );
  }
  if (!design) {
    return (
      <Screen isFullWidth header={header}>
        {query.error ? <DesignErrorState query={query} /> : <DrawingsSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen isFullWidth header={header}>
      <DrawingTabs spec={design.spec} />
    </Screen>
  );
}

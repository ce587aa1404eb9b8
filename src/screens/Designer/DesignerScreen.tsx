import { DesignErrorState } from '../../components/design/DesignErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { Designer } from './Designer';
import { DesignerSkeleton } from './DesignerSkeleton';
import { useOpenDesign } from './useOpenDesign';

export function DesignerScreen({ navigation, route }: ScreenProps<'Designer'>) {
  const { designId } = route.params;
  const { isLoaded, query } = useOpenDesign(designId);
  const openCopy = (copyId: string) => navigation.replace('Designer', { designId: copyId });

  if (isLoaded) {
    return <Designer key={designId} designId={designId} onOpenCopy={openCopy} />;
  }
  const header = <ScreenHeader title="Design" onBack={navigation.goBack} />;
  if (query.error) {
    return (
      <Screen header={header}>
        <DesignErrorState query={query} />
      </Screen>
    );
  }
  return (
    <Screen background="scene" isFullWidth header={header}>
      <DesignerSkeleton />
    </Screen>
  );
}

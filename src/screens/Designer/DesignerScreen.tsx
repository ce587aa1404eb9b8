import { EmptyState } from '../../components/EmptyState';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../store/http/requestError';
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
  if (hasErrorCode(query.error, 'notFound')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title="This design was deleted"
          message="It was removed on another phone, or by someone on your team."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (query.error) {
    return (
      <Screen header={header}>
        <RequestErrorState query={query} />
      </Screen>
    );
  }
  return (
    <Screen background="scene" isFullWidth header={header}>
      <DesignerSkeleton />
    </Screen>
  );
}

import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ReviewHeader() {
  const navigation = useAppNavigation();
  return <ScreenHeader title="Review order" onBack={navigation.goBack} />;
}

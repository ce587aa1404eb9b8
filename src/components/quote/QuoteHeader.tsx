import { useIsContractor } from '../../hooks/useIsContractor';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Chip } from '../Chip';
import { ScreenHeader } from '../ScreenHeader';
import { useClientView } from './useClientView';

type QuoteHeaderProps = { title?: string; subtitle?: string };

export function QuoteHeader({ title = 'Quote', subtitle }: QuoteHeaderProps) {
  const navigation = useAppNavigation();
  const isContractor = useIsContractor();
  const { isClientView, toggleClientView } = useClientView();
  const clientViewChip = (
    <Chip role="switch" label="Client view" icon="eye-outline" isSelected={isClientView} onPress={toggleClientView} />
  );
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={isContractor && clientViewChip}
    />
  );
}

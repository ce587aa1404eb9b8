import { useIsContractor } from '../../hooks/useIsContractor';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Chip } from '../Chip';
import { ScreenHeader } from '../ScreenHeader';
import { useClientView } from './useClientView';

type QuoteHeaderProps = { title: string; designName: string; versionLabel: string };

export function QuoteHeader({ title, designName, versionLabel }: QuoteHeaderProps) {
  const navigation = useAppNavigation();
  const isContractor = useIsContractor();
  const isNarrow = useIsNarrowWindow();
  const { isClientView, toggleClientView } = useClientView();
  const clientViewChip = (
    <Chip role="switch" label="Client view" icon="eye-outline" isSelected={isClientView} onPress={toggleClientView} />
  );
  // Beside the chip, a narrow window has room for the version alone.
  const subtitleProps =
    isContractor && isNarrow ? { subtitle: versionLabel } : { subtitle: designName, subtitleDetail: versionLabel };
  return (
    <ScreenHeader
      {...subtitleProps}
      title={title}
      onBack={navigation.goBack}
      actions={isContractor && clientViewChip}
    />
  );
}

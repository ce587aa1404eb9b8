import type { ButtonProps } from '../../components/Button';
import { useDesignQuota } from '../../hooks/useDesignQuota';
import { useUpgradeFlow } from '../../hooks/useUpgradeFlow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function useNewDesignAction(): ButtonProps {
  const navigation = useAppNavigation();
  const { isExhausted } = useDesignQuota();
  const openNewDesign = () => navigation.navigate('NewDesign');
  const startUpgrade = useUpgradeFlow('unlimitedDesigns', openNewDesign);
  return {
    label: 'New design',
    icon: 'plus',
    isLocked: isExhausted,
    onPress: isExhausted ? startUpgrade : openNewDesign,
  };
}

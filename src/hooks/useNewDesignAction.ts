import type { ButtonProps } from '../components/Button';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { DesignClient } from '../store/designs/designSnapshot';
import { useDesignQuota } from './useDesignQuota';
import { useUpgradeFlow } from './useUpgradeFlow';

export function useNewDesignAction(client?: DesignClient): ButtonProps {
  const navigation = useAppNavigation();
  const { isExhausted } = useDesignQuota();
  const openNewDesign = () => navigation.navigate('NewDesign', { client });
  const startUpgrade = useUpgradeFlow('unlimitedDesigns', openNewDesign);
  return {
    label: 'New design',
    icon: 'plus',
    isLocked: isExhausted,
    onPress: isExhausted ? startUpgrade : openNewDesign,
  };
}

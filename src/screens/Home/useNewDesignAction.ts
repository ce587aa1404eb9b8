import type { ButtonProps } from '../../components/Button';
import { useDesignQuota } from '../../hooks/useDesignQuota';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function useNewDesignAction(): ButtonProps {
  const navigation = useAppNavigation();
  const { isExhausted, openUpgrade } = useDesignQuota();
  return {
    label: 'New design',
    icon: 'plus',
    isLocked: isExhausted,
    onPress: isExhausted ? openUpgrade : () => navigation.navigate('NewDesign'),
  };
}

import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../constants/colors';
import { useAppTheme } from '../hooks/useAppTheme';

type SpinnerProps = { color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ color = 'textSecondary', size = 'small' }: SpinnerProps) {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}

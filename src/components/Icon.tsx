import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import type { ColorName } from '../constants/colors';
import { ICON_SIZES } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; color?: ColorName };

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export const Icon = memo(PlainIcon);

function PlainIcon({ name, size = 'medium', color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { Column } from '../Stack';
import { SideCard } from './SideCard';

type SceneLayoutProps = { scene: ReactNode; maxPanelHeight?: number; children: ReactNode };

/** Shows `children` on a panel below `scene`, or on a full-height card beside it in a landscape window. */
export function SceneLayout({ scene, maxPanelHeight, children }: SceneLayoutProps) {
  const { colors } = useAppTheme();
  const isLandscape = useIsLandscapeWindow();
  return (
    <Column isFlexible style={isLandscape && styles.row}>
      <Column isFlexible justify="center">
        {scene}
      </Column>
      {isLandscape ? (
        <SideCard>{children}</SideCard>
      ) : (
        <View style={[styles.panel, { backgroundColor: colors.surface, maxHeight: maxPanelHeight }]}>{children}</View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  panel: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.sheet },
});

import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SideCard } from '../../components/design/SideCard';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { getHeroImage } from '../../constants/images';
import { BORDER_WIDTH, RADII, SCREEN_PADDING, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { UpgradeHero } from './UpgradeHero';

type UpgradeLayoutProps = { footer: ReactNode; children: ReactNode };

/** A picture of a kitchen, and a panel in which `children` scroll above `footer`. */
export function UpgradeLayout(layoutProps: UpgradeLayoutProps) {
  return useIsLandscapeWindow() ? <LandscapeLayout {...layoutProps} /> : <PortraitLayout {...layoutProps} />;
}

function PortraitLayout({ footer, children }: UpgradeLayoutProps) {
  const surface = { backgroundColor: useAppTheme().colors.surface };
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        {!isShortWindow && <UpgradeHero />}
        <View style={[styles.panel, isShortWindow ? styles.growing : styles.raised, surface]}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, surface, { paddingBottom: insets.bottom }]}>
        {(isShortWindow || isNarrowWindow) && <Divider />}
        {footer}
      </View>
    </>
  );
}

function LandscapeLayout({ footer, children }: UpgradeLayoutProps) {
  const { dark } = useAppTheme();
  return (
    <Row gap="xlarge" align="stretch" isFlexible style={styles.landscape}>
      <Column aria-hidden isFlexible>
        <Image source={getHeroImage(dark)} resizeMode="contain" style={styles.image} />
      </Column>
      <Column justify="center">
        <SideCard style={styles.sideCard}>
          <ScrollView bounces={false} contentContainerStyle={styles.panel}>
            {children}
          </ScrollView>
          {footer}
        </SideCard>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  panel: {
    gap: SPACING.medium,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xlarge,
    paddingBottom: SPACING.small,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  raised: { boxShadow: SHADOWS.sheet },
  // The overlap hides the gap that a panel of fractional height leaves above the footer.
  footer: { marginTop: -BORDER_WIDTH },
  landscape: { paddingHorizontal: SCREEN_PADDING },
  image: { position: 'absolute', width: '100%', height: '100%' },
  sideCard: { flexShrink: 1, paddingHorizontal: SPACING.small, paddingBottom: SPACING.medium },
});

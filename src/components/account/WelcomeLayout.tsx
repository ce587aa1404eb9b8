import { useRef, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getHeroImage } from '../../constants/images';
import { MAX_SHEET_WIDTH, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { Introduction, type IntroductionProps } from './Introduction';

const SIDE_PANEL_WIDTH = 420;

type WelcomeLayoutProps = IntroductionProps & { onBack?: () => void; children: ReactNode };

/** A signed-out screen: the logo, a kitchen, and a panel with the form below it or, in landscape, beside it. */
export function WelcomeLayout({ title, message, onBack, children }: WelcomeLayoutProps) {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isLandscape = useIsLandscapeWindow();
  const panelStyle = isLandscape
    ? styles.sidePanel
    : [styles.bottomPanel, { paddingBottom: insets.bottom + SPACING.medium }];
  const scrollRef = useRef<ScrollView>(null);
  // The keyboard shrinks the viewport, and the form is at the end of the content.
  const scrollToForm = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <Screen background="scene" isFullWidth>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        contentContainerStyle={styles.content}
      >
        <Row gap="xsmall" style={[styles.header, onBack && styles.headerWithButton]}>
          {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
          <Logo />
        </Row>
        <Column style={[styles.content, isLandscape && styles.landscapeContent]}>
          <Column aria-hidden isFlexible>
            <Image source={getHeroImage(dark)} resizeMode="contain" style={styles.heroImage} />
          </Column>
          <Column gap={isShortWindow ? 'medium' : 'large'} style={[panelStyle, { backgroundColor: colors.surface }]}>
            <Introduction title={title} message={message} />
            {children}
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  landscapeContent: {
    flexDirection: 'row',
    gap: SPACING.xxlarge,
    padding: SPACING.xxlarge,
    marginBottom: MIN_TOUCH_SIZE,
  },
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.small, paddingLeft: SPACING.xlarge },
  headerWithButton: { paddingLeft: SPACING.xsmall },
  heroImage: { position: 'absolute', width: '100%', height: '100%' },
  sidePanel: {
    alignSelf: 'center',
    width: SIDE_PANEL_WIDTH,
    padding: SPACING.xxlarge,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
  bottomPanel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    marginTop: SPACING.small,
    padding: SPACING.xlarge,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
});

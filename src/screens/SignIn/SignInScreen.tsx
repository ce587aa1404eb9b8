import { useRef } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getHeroImage } from '../../constants/images';
import { MAX_SHEET_WIDTH, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { ScreenProps } from '../../navigation/routes';
import { EmailForm } from './EmailForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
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
        <View style={styles.logo}>
          <Logo />
        </View>
        <Column aria-hidden isFlexible>
          <Image source={getHeroImage(dark)} resizeMode="contain" style={styles.heroImage} />
        </Column>
        <Column
          gap={isShortWindow ? 'medium' : 'large'}
          style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.medium }]}
        >
          <Column gap="small">
            <Text role="heading" variant={isShortWindow ? 'title' : 'display'}>
              {'Design it, price it,\nget it built.'}
            </Text>
            <Text variant={isShortWindow ? 'caption' : 'body'} color="textSecondary">
              We’ll email you a six-digit sign-in code. New&nbsp;here? This creates your account.
            </Text>
          </Column>
          <EmailForm onCodeSent={email => navigation.navigate('VerifyCode', { email })} />
          <Text variant="caption" color="textSecondary" align="center" style={styles.legalNotice}>
            By continuing you accept the <LegalLinks />.
          </Text>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  logo: { paddingHorizontal: SPACING.xlarge, paddingTop: SPACING.medium },
  heroImage: { position: 'absolute', width: '100%', height: '100%' },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    marginTop: SPACING.small,
    padding: SPACING.xlarge,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  legalNotice: { marginHorizontal: -SPACING.small },
});

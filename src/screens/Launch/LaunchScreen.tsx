import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Column } from '../../components/Stack';

/** A launch from stored data is over before the spinner appears. */
const SPINNER_DELAY_MS = 800;
const SPINNER_ENTERING = FadeIn.delay(SPINNER_DELAY_MS);

/** Continues the native launch screen until the session, and on a first launch the account, has loaded. */
export function LaunchScreen() {
  return (
    <Screen isBannerHidden>
      <Column isFlexible align="center" justify="center">
        <Logo />
        <Animated.View entering={SPINNER_ENTERING} style={styles.spinner}>
          <Spinner />
        </Animated.View>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { position: 'absolute', top: '58%' } });

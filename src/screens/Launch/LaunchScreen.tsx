import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';

/** Continues the native launch screen until the session, and on a first launch the account, has loaded. */
export function LaunchScreen() {
  return (
    <Screen isBannerHidden>
      <Column isFlexible align="center" justify="center">
        <Logo />
      </Column>
    </Screen>
  );
}

import { StyleSheet } from 'react-native';
import { WelcomeLayout } from '../../components/account/WelcomeLayout';
import { LegalLinks } from '../../components/LegalLinks';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { ScreenProps } from '../../navigation/routes';
import { EmailForm } from './EmailForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return (
    <WelcomeLayout
      title={'Design it, price it,\nget it built.'}
      message="We’ll email you a six-digit sign-in code. New&nbsp;here? This creates your account."
    >
      <EmailForm onCodeSent={email => navigation.navigate('VerifyCode', { email })} />
      <Text variant="caption" color="textSecondary" align="center" style={styles.legalNotice}>
        By continuing you accept the <LegalLinks />.
      </Text>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ legalNotice: { marginHorizontal: -SPACING.small } });

import { StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session/signOut';
import { Button } from '../Button';
import { Logo } from '../Logo';
import { Row } from '../Stack';

/** The header of a signed-in screen from which Account cannot be reached. */
export function SignOutHeader() {
  const dispatch = useAppDispatch();
  return (
    <Row justify="space-between" style={styles.header}>
      <Logo />
      <Button label="Sign out" variant="plain" isCompact onPress={() => dispatch(signOut())} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: SCREEN_PADDING, paddingVertical: SPACING.small } });

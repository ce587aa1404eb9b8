import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE } from '../../constants/layout';

type ResendPromptProps = { remainingSeconds: number; isResending: boolean; onResend: () => void };

export function ResendPrompt({ remainingSeconds, isResending, onResend }: ResendPromptProps) {
  return (
    <Column>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
      >{`Can’t find it? Check your spam folder.\nA code works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}</Text>
      {remainingSeconds > 0 ? (
        <Column justify="center" style={styles.countdown}>
          <Text variant="label" color="textSecondary" align="center" isTabular>
            {`Send a new code in ${remainingSeconds}s`}
          </Text>
        </Column>
      ) : (
        <Button label="Send a new code" variant="text" isCompact isBusy={isResending} onPress={onResend} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: MIN_TOUCH_SIZE } });

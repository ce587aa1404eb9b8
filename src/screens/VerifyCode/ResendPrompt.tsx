import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE } from '../../constants/layout';

type ResendPromptProps = { remainingSeconds: number; isResending: boolean; onResend: () => void };

export function ResendPrompt({ remainingSeconds, isResending, onResend }: ResendPromptProps) {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="email-search-outline" tone="primary" />}
        title="Can’t find it?"
        subtitle={`Check your spam folder. A code works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      {remainingSeconds > 0 ? (
        <Column justify="center" style={styles.countdown}>
          <Text variant="label" color="textSecondary" align="center" isTabular>
            {`Send a new code in ${remainingSeconds}s`}
          </Text>
        </Column>
      ) : (
        <Button label="Send a new code" variant="text" isCompact isBusy={isResending} onPress={onResend} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: MIN_TOUCH_SIZE } });

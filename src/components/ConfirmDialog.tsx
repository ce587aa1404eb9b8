import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_DIALOG_WIDTH, RADII, SHADOWS, SPACING } from '../constants/layout';
import { DURATIONS_MS } from '../constants/motion';
import { useAppTheme } from '../hooks/useAppTheme';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Overlay } from './overlay/Overlay';
import { Column } from './Stack';
import { Text } from './Text';
import { ToastHeightContext } from './toast/ToastContext';

const ENTERING = FadeInDown.duration(DURATIONS_MS.medium);
const EXITING = FadeOut.duration(DURATIONS_MS.short);

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // Equal padding at both ends keeps the buttons in place when the toast above the dialog disappears.
  const paddingVertical = SPACING.small + useContext(ToastHeightContext);
  if (!isOpen) {
    return null;
  }

  return (
    <Overlay isModal isCentered onDismiss={onCancel}>
      <View style={[styles.viewport, { marginTop: insets.top, marginBottom: insets.bottom, paddingVertical }]}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={ENTERING}
          exiting={EXITING}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
            <FieldError message={error} />
            <Column gap="small" style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={onCancel} />}
            </Column>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xlarge,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.overlay,
  },
  content: { gap: SPACING.medium, padding: SPACING.xlarge },
  buttons: { marginTop: SPACING.small },
});

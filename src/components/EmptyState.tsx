import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { MAX_DIALOG_WIDTH, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message?: string;
  image?: ImageSourcePropType;
  /** Shown over a corner of `image`. */
  imageBadge?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Set inside content that already scrolls. Otherwise the state fills its parent and scrolls itself. */
  isInline?: boolean;
};

export function EmptyState({
  title,
  message,
  image,
  imageBadge,
  icon,
  tone = 'primary',
  action,
  secondaryAction,
  isInline,
}: EmptyStateProps) {
  const { colors } = useAppTheme();
  const isCompact = useIsShortWindow() || isInline;
  const isSpacious = useIsWideWindow() && !isCompact;
  const toneColors = TONE_COLORS[tone];

  const content = (
    <Column gap={isCompact ? 'large' : 'xlarge'} style={styles.content}>
      {image !== undefined && (
        <View
          aria-hidden
          style={[
            styles.imageFrame,
            isCompact && styles.compactImageFrame,
            isSpacious && styles.spaciousImageFrame,
            { backgroundColor: colors.scene },
          ]}
        >
          <Image source={image} style={styles.image} />
          <View style={styles.imageBadge}>{imageBadge}</View>
        </View>
      )}
      {icon && (
        <View
          style={[
            styles.iconCircle,
            isCompact && styles.compactIconCircle,
            { backgroundColor: colors[toneColors.container] },
          ]}
        >
          <Icon name={icon} size={isCompact ? 'large' : 'xlarge'} color={toneColors.content} />
        </View>
      )}
      <Column gap="small">
        <Text role="heading" variant={isInline ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action || secondaryAction) && (
        <Column gap="medium">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );

  if (isInline) {
    return content;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.viewport}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xlarge },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    paddingHorizontal: SPACING.xxlarge,
    paddingVertical: SPACING.large,
  },
  imageFrame: { alignSelf: 'center', width: '92%', aspectRatio: 10 / 7, overflow: 'hidden', borderRadius: RADII.sheet },
  compactImageFrame: { width: '64%' },
  spaciousImageFrame: { width: 520 },
  imageBadge: { position: 'absolute', top: SPACING.medium, left: SPACING.medium },
  image: { width: '100%', height: '100%' },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 104,
    aspectRatio: 1,
    borderRadius: RADII.pill,
  },
  compactIconCircle: { width: 56 },
});

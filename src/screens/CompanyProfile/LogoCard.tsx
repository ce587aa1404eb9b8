import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LIGHT_COLORS } from '../../constants/colors';
import { BORDER_WIDTH, RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLogoActions } from './useLogoActions';

const FRAME_SIZE = 72;

type LogoCardProps = { logoUrl: string | null; isReadOnly: boolean };

export function LogoCard({ logoUrl, isReadOnly }: LogoCardProps) {
  const { isSaving, chooseLogo, removeLogo } = useLogoActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmRemoval = () => {
    setIsConfirming(false);
    removeLogo();
  };

  return (
    <Card style={styles.card}>
      <LogoPreview logoUrl={logoUrl} isSaving={isSaving} />
      <Column isFlexible>
        <Text weight="semibold">Logo</Text>
        <Text variant="caption" color="textSecondary">
          At the top of your PDFs
        </Text>
        {!isReadOnly && (
          <Row style={styles.actions}>
            <Chip
              label={logoUrl ? 'Change' : 'Add logo'}
              aria-label={logoUrl ? 'Change logo' : 'Add logo'}
              isDisabled={isSaving}
              onPress={chooseLogo}
            />
            {logoUrl !== null && (
              <Chip
                label="Remove"
                aria-label="Remove logo"
                isDisabled={isSaving}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </Row>
        )}
      </Column>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Remove your logo?"
        message="Quotes that you already made keep it."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

function LogoPreview({ logoUrl, isSaving }: { logoUrl: string | null; isSaving: boolean }) {
  const { colors } = useAppTheme();
  if (logoUrl && !isSaving) {
    return (
      <Column style={[styles.frame, styles.page, { borderColor: colors.border }]}>
        <Image alt="Company logo" source={{ uri: logoUrl }} resizeMode="contain" style={styles.image} />
      </Column>
    );
  }
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}
    >
      {isSaving ? <Spinner /> : <Icon name="image-outline" size="large" color="textSecondary" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
  actions: { flexWrap: 'wrap', rowGap: 0 },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    padding: SPACING.small,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.small,
  },
  // A logo is made for a white page, so it stays on white in dark mode.
  page: { backgroundColor: LIGHT_COLORS.surface },
  image: { flex: 1 },
});

import { useWatch } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LIGHT_COLORS } from '../../constants/colors';
import { getTemplateImage } from '../../constants/images';
import { RADII, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { CompanyFieldsProps } from './useCompanyForm';

const LOGO_SIZE = 44;
const MAX_PAGE_WIDTH = 440;

type LetterheadPreviewProps = Pick<CompanyFieldsProps, 'form'> & { logoUrl: string | null };

/** The top of a quote's cover page, with the text that is in the form now. */
export function LetterheadPreview({ form: { control }, logoUrl }: LetterheadPreviewProps) {
  const { colors } = useAppTheme();
  const { name, phone, email, licenseNumber } = useWatch({ control, name: 'company' });
  const contactLine = [phone || email, licenseNumber].filter(Boolean).join(' · ');

  return (
    <View style={[styles.backdrop, { backgroundColor: colors.scene }]}>
      <Column gap="medium" style={styles.page}>
        <Row gap="medium">
          {logoUrl !== null && (
            <Image alt="Company logo" source={{ uri: logoUrl }} resizeMode="contain" style={styles.logo} />
          )}
          <Column aria-hidden isFlexible>
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {name || 'Your company'}
            </Text>
            <SeparatedText variant="caption" numberOfLines={2} style={styles.contactLine}>
              {contactLine || 'Your phone and license'}
            </SeparatedText>
          </Column>
        </Row>
        <View aria-hidden style={styles.coverFrame}>
          <Image source={getTemplateImage('chefs-wall')} style={styles.cover} />
        </View>
      </Column>
    </View>
  );
}

// A logo is made for white paper, so the page keeps the light colors in dark mode.
const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', overflow: 'hidden', paddingTop: SPACING.large, paddingHorizontal: SPACING.large },
  page: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    padding: SPACING.large,
    paddingBottom: 0,
    borderTopLeftRadius: RADII.small,
    borderTopRightRadius: RADII.small,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  name: { color: LIGHT_COLORS.text },
  contactLine: { color: LIGHT_COLORS.textSecondary },
  coverFrame: { aspectRatio: 2 },
  cover: { width: '100%', height: '100%' },
});

import { Image, StyleSheet, View } from 'react-native';
import { getHeroImage } from '../../constants/images';
import { RADII } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Fills the height that the panel leaves, and continues behind its rounded corners. */
export function UpgradeHero() {
  const { dark } = useAppTheme();
  return (
    <View aria-hidden style={styles.hero}>
      <Image source={getHeroImage(dark)} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 120, marginBottom: -RADII.sheet, overflow: 'hidden' },
  // The kitchen takes up only the middle of the image's height.
  image: { position: 'absolute', top: '-38%', width: '100%', height: '160%' },
});

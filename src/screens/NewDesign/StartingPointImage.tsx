import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

const ASPECT_RATIO = 1.5;

export function StartingPointImage({ source }: { source: ImageSourcePropType }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={source} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO },
  image: { width: '100%', height: '100%' },
});

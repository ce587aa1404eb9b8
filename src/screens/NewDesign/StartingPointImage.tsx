import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

type StartingPointImageProps = { source: ImageSourcePropType; aspectRatio?: number };

export function StartingPointImage({ source, aspectRatio = 1.5 }: StartingPointImageProps) {
  return (
    <View aria-hidden style={{ aspectRatio }}>
      <Image source={source} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});

import type { Client } from '@patiowright/core';
import { createSelector } from '@reduxjs/toolkit';
import { Image, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RADII } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectDesignCache } from '../../store/designs/designCacheSlice';
import { useAppSelector } from '../../store/hooks';

export const CLIENT_PICTURE_SIZE = { width: 88, height: 64 };

/** A later entry replaces an earlier one, so each client keeps the thumbnail of their newest design. */
const selectThumbnailUrlsByClientId = createSelector([selectDesignCache], cache => {
  const designs = Object.values(cache)
    .filter(design => design.client && design.thumbnailUrl)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? -1 : 1));
  return new Map(designs.map(design => [design.client?.id, design.thumbnailUrl]));
});

/** The client's newest kitchen that this phone knows, or else their initials. A narrow window has room for initials only. */
export function ClientPicture({ client: { id, name } }: { client: Client }) {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow();
  const thumbnailUrl = useAppSelector(state => selectThumbnailUrlsByClientId(state).get(id));
  if (isNarrow) {
    return <Avatar name={name} />;
  }
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Avatar name={name} size="large" />
      {thumbnailUrl ? (
        <Image
          key={thumbnailUrl}
          source={{ uri: thumbnailUrl }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CLIENT_PICTURE_SIZE, alignItems: 'center', overflow: 'hidden', borderRadius: RADII.small },
});

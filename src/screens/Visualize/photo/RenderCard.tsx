import type { Render } from '@patiowright/core';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { formatDayAndTime } from '../../../components/design/formatDay';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { StatusBadge } from '../../../components/StatusBadge';
import { SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { FailedRenderCard } from './FailedRenderCard';
import { UnfinishedRenderCard } from './UnfinishedRenderCard';

type RenderCardProps = { render: Render; onOpen: (resultUrl: string) => void };

export function RenderCard({ render, onOpen }: RenderCardProps) {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const { resultUrl, error } = render;
  const title = `Version ${render.version}`;
  const time = formatDayAndTime(render.createdAt);

  if (error) {
    return <FailedRenderCard render={render} error={error} />;
  }
  if (!resultUrl) {
    return (
      <UnfinishedRenderCard
        render={render}
        statusIcon={<Spinner color="primary" />}
        title="Creating your render"
        message="It takes a minute or two. You can leave and come back."
      />
    );
  }
  return (
    <Card aria-label={`AI illustration, ${title}, ${time}`} onPress={() => onOpen(resultUrl)}>
      <View
        aria-hidden
        style={[styles.picture, isShortWindow && styles.shortPicture, { backgroundColor: colors.scene }]}
      >
        <Image source={{ uri: resultUrl }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        <StatusBadge icon="creation" label="AI illustration" />
      </View>
      <ListRow title={title} subtitle={time} value="Compare" trailingIcon="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'flex-start', aspectRatio: 1, padding: SPACING.medium },
  shortPicture: { aspectRatio: 8 / 7 },
});

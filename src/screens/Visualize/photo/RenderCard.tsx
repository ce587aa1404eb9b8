import type { Render } from '@patiowright/core';
import { Card } from '../../../components/Card';
import { formatDayAndTime } from '../../../components/design/formatDay';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { RenderFailure } from './RenderFailure';
import { RenderImage } from './RenderImage';

type RenderCardProps = { render: Render; onOpen: (resultUrl: string) => void };

export function RenderCard({ render, onOpen }: RenderCardProps) {
  const { resultUrl, error } = render;

  if (resultUrl) {
    const title = `Version ${render.version}`;
    const time = formatDayAndTime(render.createdAt);
    return (
      <Card aria-label={`AI illustration, ${title}, ${time}`} onPress={() => onOpen(resultUrl)}>
        <RenderImage render={render} />
        <ListRow title={title} subtitle={time} value="Compare" trailingIcon="chevron-right" />
      </Card>
    );
  }
  return (
    <Card>
      <RenderImage render={render} />
      {error ? (
        <RenderFailure render={render} error={error} />
      ) : (
        <ListRow
          leading={<Spinner color="primary" />}
          title="Creating your render"
          subtitle="It takes a minute or two. You can leave."
        />
      )}
    </Card>
  );
}

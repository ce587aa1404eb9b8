import { useState } from 'react';
import { ReportSheet } from '../../components/ai/ReportSheet';
import { formatDay } from '../../components/design/formatDay';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { DeleteRenderButton } from '../../components/render/DeleteRenderButton';
import { PhotoFrame } from '../../components/render/PhotoFrame';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useReportRenderMutation } from '../../store/api/rendersApi';
import { ComparisonSlider } from './ComparisonSlider';
import { ShareRenderButton } from './ShareRenderButton';

export function RenderDetailScreen({ navigation, route }: ScreenProps<'RenderDetail'>) {
  const { render, designName } = route.params;
  const [isReporting, setIsReporting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [reportRender] = useReportRenderMutation();

  const header = (
    <ScreenHeader
      title={designName}
      subtitle={`Version ${render.version} · ${formatDay(render.createdAt)}`}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon="flag-outline" label="Report render" onPress={() => setIsReporting(true)} />
          <DeleteRenderButton render={render} onDeleted={navigation.goBack} />
        </>
      }
    />
  );
  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        AI illustration. Sizes, colors and details can differ from the kitchen you order.
      </Text>
      <ShareRenderButton resultUrl={render.resultUrl} designName={designName} />
    </>
  );

  return (
    <Screen isFullWidth header={header} footer={!hasFailed && footer}>
      {hasFailed ? (
        <ErrorState message="We couldn’t load this picture." onRetry={() => setHasFailed(false)} />
      ) : (
        <PhotoFrame imageSize={render}>
          {frameSize => (
            <ComparisonSlider
              beforeUrl={render.photoUrl}
              afterUrl={render.resultUrl}
              size={frameSize}
              onError={() => setHasFailed(true)}
            />
          )}
        </PhotoFrame>
      )}
      {isReporting && (
        <ReportSheet
          title="Report this picture"
          sendReport={report => reportRender({ ...report, renderId: render.id })}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}

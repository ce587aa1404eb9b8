import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DesignErrorState } from '../../components/design/DesignErrorState';
import { LockedFeatureState } from '../../components/LockedFeatureState';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import { ArMode } from './ar/ArMode';
import { useIsArSupported } from './ar/useIsArSupported';
import { GallerySkeleton } from './photo/GallerySkeleton';
import { NewRenderActions } from './photo/NewRenderActions';
import { RenderGallery } from './photo/RenderGallery';

type Mode = 'ar' | 'photo';

const MODE_OPTIONS: Option<Mode>[] = [
  { value: 'ar', label: 'In your space', icon: 'cube-scan' },
  { value: 'photo', label: 'From a photo', icon: 'image-outline' },
];

export function VisualizeScreen({ navigation, route }: ScreenProps<'Visualize'>) {
  const { designId } = route.params;
  const { design, query } = useLocalDesign(designId);
  const isArSupported = useIsArSupported();
  const [selectedMode, setSelectedMode] = useState<Mode>('ar');
  const arGate = useFeatureGate('augmentedReality', () => setSelectedMode('ar'));
  const mode = isArSupported === false ? 'photo' : selectedMode;

  const header = (
    <>
      <ScreenHeader title="Visualize" subtitle={design?.name} onBack={navigation.goBack} />
      {isArSupported && (
        <SegmentedControl
          label="View"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setSelectedMode}
          style={styles.modes}
        />
      )}
    </>
  );

  function renderContent(): ReactNode {
    if (!design && query.error) {
      return <DesignErrorState query={query} />;
    }
    if (!design || isArSupported === undefined) {
      return <GallerySkeleton />;
    }
    if (mode === 'photo') {
      return <RenderGallery designId={designId} designName={design.name} />;
    }
    if (arGate.isLocked) {
      return (
        <LockedFeatureState
          feature="augmentedReality"
          title="See it in your yard with Pro+"
          message="Walk around your kitchen at full size, or turn a yard photo into a realistic picture."
          onUpgrade={arGate.requestFeature}
        />
      );
    }
    return <ArMode spec={design.spec} onUsePhoto={() => setSelectedMode('photo')} />;
  }

  return (
    <Screen isFullWidth header={header} footer={design && mode === 'photo' && <NewRenderActions designId={designId} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ modes: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.small } });

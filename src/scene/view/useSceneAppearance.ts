import { PixelRatio } from 'react-native';
import { LIGHT_COLORS } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';
import { findHighlightBox } from '../interaction/highlightBox';
import type { Highlight } from '../three/HighlightBox';
import type { Backdrop, SceneView } from '../three/KitchenScene';
import type { KitchenViewProps } from './types';

const OUTLINE_WIDTH = 1.25;
const FILL_OPACITIES = { section: 0.1, item: 0.26, plunge: 0.24, blocked: 0.55 };

export function useSceneAppearance(props: KitchenViewProps): Pick<SceneView, 'backdrop' | 'highlight'> {
  const { colors, dark } = useAppTheme();
  const { hasPatio = true } = props;
  const patio: Backdrop = { ground: dark ? 'darkPatio' : 'lightPatio', color: colors.scene };
  return { backdrop: hasPatio ? patio : { ground: 'shadow' }, highlight: findHighlight(props) };
}

function findHighlight({ spec, catalog, selection, dragPreview }: KitchenViewProps): Highlight | undefined {
  const target = dragPreview?.target ?? selection;
  const box =
    target && findHighlightBox(target, { spec: dragPreview?.spec ?? spec, catalog, isDragged: Boolean(dragPreview) });
  if (!box) {
    return undefined;
  }
  // The kitchen is in daylight in both color schemes, so its highlight has the light scheme's colors.
  const fill = dragPreview?.isBlocked
    ? { color: LIGHT_COLORS.error, fillOpacity: FILL_OPACITIES.blocked }
    : { color: LIGHT_COLORS.dimension, fillOpacity: FILL_OPACITIES[target.kind] };
  return { box, ...fill, lineWidthPx: OUTLINE_WIDTH * PixelRatio.get() };
}

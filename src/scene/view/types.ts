import type { Catalog, DesignSpec, PlaceableProduct, SectionSide } from '@patiowright/core';
import type { Ref } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import type { LocalFile } from '../../services/files';
import type { OrbitCamera } from '../camera/OrbitCamera';
import type { Insets, ScreenPoint } from '../camera/types';
import type { DragHandlers, DragPosition, DragPreview, KitchenSelection } from '../interaction/types';

export type KitchenViewHandle = {
  camera: OrbitCamera;
  resetView: () => void;
  showFrontView: () => void;
  showTopView: () => void;
  /** Turns the camera only if that side is not already in clear view. */
  showSectionSide: (sectionId: string, side: SectionSide) => void;
  /** The position that centers `product` under `windowPoint`, or null when no section is there. */
  findDropPosition: (windowPoint: ScreenPoint, product: PlaceableProduct) => DragPosition | null;
  /** A landscape JPEG of `spec` from the default angles, in light colors. Null when the scene cannot be drawn. */
  captureThumbnail: () => Promise<LocalFile | null>;
  /** A PNG of the whole canvas from the current camera, with only the kitchen and its shadow opaque. */
  captureOverlay: () => Promise<LocalFile | null>;
};

export type SceneCaptures = Pick<KitchenViewHandle, 'captureThumbnail' | 'captureOverlay'>;

export type KitchenViewProps = {
  spec: DesignSpec;
  catalog: Catalog;
  selection?: KitchenSelection | null;
  /** Drawn in place of `spec` and `selection`, with the distances of its target. */
  dragPreview?: DragPreview | null;
  /** The edges of the view that other controls cover. The camera frames the kitchen in the remainder. */
  insets?: Partial<Insets>;
  /** False draws only the kitchen and its shadow, over whatever is behind the view. */
  hasPatio?: boolean;
  /** Suspends drawing, for a screen that is not focused. */
  isPaused?: boolean;
  /** Called once, after the first frame. The captures resolve to null until then. */
  onReady?: () => void;
  /** Receives null for a tap beside the kitchen. */
  onSelect?: (selection: KitchenSelection | null) => void;
  /** Without them nothing can be dragged. */
  dragHandlers?: DragHandlers;
  /** Replaces the view's own gestures. */
  gesture?: ComposedGesture;
  ref?: Ref<KitchenViewHandle>;
};

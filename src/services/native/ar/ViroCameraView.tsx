import type { Point3 } from '@patiowright/core';
import {
  ViroARScene,
  ViroARSceneNavigator,
  ViroDirectionalLight,
  ViroLightingEnvironment,
  ViroNode,
  ViroTrackingStateConstants,
  type ViroCameraARHitTest,
} from '@reactvision/react-viro';
import { createContext, useContext } from 'react';
import environmentImage from '../../../../assets/textures/environment.hdr';
import type { ArFrame, ArPlacement, ArViewProps } from '../../ar';
import { ViroKitchen } from './ViroKitchen';

/** The sun of the 3D view, which shines from the front left. */
const SUN_COLOR = '#FFF6EA';
const SUN_DIRECTION: [number, number, number] = [0.44, -0.78, -0.5];
const ORIGIN_PLACEMENT: ArPlacement = { position: { x: 0, y: 0, z: 0 }, yawDeg: 0 };

// The navigator creates the scene's element itself, so the props reach it through a context.
const ViewPropsContext = createContext<ArViewProps | null>(null);

function toPoint([x, y, z]: number[]): Point3 {
  return { x, y, z };
}

function convertHitTest({ hitTestResults, cameraOrientation }: ViroCameraARHitTest): ArFrame {
  // The other result types are single points or estimates, which can lie on a wall or a plant.
  const planeHit = hitTestResults.find(({ type }) => type === 'ExistingPlaneUsingExtent');
  return {
    cameraPosition: toPoint(cameraOrientation.position),
    cameraDirection: toPoint(cameraOrientation.forward),
    groundPosition: planeHit ? toPoint(planeHit.transform.position) : null,
  };
}

function KitchenArScene() {
  const viewProps = useContext(ViewPropsContext);
  if (!viewProps) {
    throw new Error('KitchenArScene must be rendered inside ViroCameraView');
  }
  const { spec, catalog, placement, onFrame, onTrackingChange } = viewProps;
  const { position, yawDeg } = placement ?? ORIGIN_PLACEMENT;

  return (
    <ViroARScene
      anchorDetectionTypes={['PlanesHorizontal']}
      onCameraARHitTest={hitTest => onFrame(convertHitTest(hitTest))}
      onTrackingUpdated={state => onTrackingChange(state === ViroTrackingStateConstants.TRACKING_NORMAL)}
    >
      <ViroLightingEnvironment source={environmentImage} />
      <ViroDirectionalLight color={SUN_COLOR} direction={SUN_DIRECTION} />
      {/* Mounted while hidden, so that the meshes have loaded by the time the ground is found. */}
      <ViroNode visible={placement !== null} position={[position.x, position.y, position.z]} rotation={[0, yawDeg, 0]}>
        <ViroKitchen spec={spec} catalog={catalog} />
      </ViroNode>
    </ViroARScene>
  );
}

export function ViroCameraView(props: ArViewProps) {
  return (
    <ViewPropsContext value={props}>
      {/* The default provider is a hosted anchor service. */}
      <ViroARSceneNavigator provider="none" initialScene={{ scene: KitchenArScene }} autofocus hdrEnabled pbrEnabled />
    </ViewPropsContext>
  );
}

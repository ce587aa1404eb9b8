import { METERS_PER_INCH, toDegrees } from '@patiowright/core';
import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../../src/components/StatusBadge';
import type { OrbitCamera } from '../../../src/scene/camera/OrbitCamera';
import { getCameraPosition, projectPoint } from '../../../src/scene/camera/projection';
import type { CameraPose, Size } from '../../../src/scene/camera/types';
import { KitchenView } from '../../../src/scene/view/KitchenView';
import type { KitchenViewHandle } from '../../../src/scene/view/types';
import { useViewLayout } from '../../../src/scene/view/useViewLayout';
import type { ArPlacement, ArViewProps } from '../../../src/services/ar';
import { FAKE_AR_FRAME } from '../../fakes/ar';
import { YARD_SVG_URI } from './sampleYard';

const FOCAL_LENGTH_PER_HEIGHT = 0.6;

type PlacedKitchenProps = Pick<ArViewProps, 'spec' | 'catalog'> & { placement: ArPlacement; size: Size };

function getPhonePose({ width, height }: Size): CameraPose {
  const { cameraPosition, groundPosition } = FAKE_AR_FRAME;
  return {
    target: groundPosition,
    azimuthDeg: 0,
    elevationDeg: toDegrees(Math.atan2(cameraPosition.y, cameraPosition.z)),
    distanceIn: Math.hypot(cameraPosition.y, cameraPosition.z) / METERS_PER_INCH,
    focalLength: height * FOCAL_LENGTH_PER_HEIGHT,
    principalPoint: { x: width / 2, y: height / 2 },
  };
}

/** The 3D view cannot move its kitchen, so its camera goes to where the phone is relative to the placed kitchen. */
function aimCamera(camera: OrbitCamera, { position, yawDeg }: ArPlacement, phonePose: CameraPose): void {
  const pose = camera.getPose();
  const center = { x: position.x / METERS_PER_INCH, y: pose.target.y, z: position.z / METERS_PER_INCH };
  const phone = getCameraPosition(phonePose);
  const distanceIn = Math.hypot(phone.x - center.x, phone.y - center.y, phone.z - center.z);
  const azimuthDeg = toDegrees(Math.atan2(phone.x - center.x, phone.z - center.z)) - yawDeg;
  const elevationDeg = toDegrees(Math.asin((phone.y - center.y) / distanceIn));
  const focalLength = (phonePose.focalLength * pose.distanceIn) / distanceIn;
  const screenCenter = projectPoint(phonePose, center);

  camera.turnBy({ azimuthDeg: azimuthDeg - pose.azimuthDeg, elevationDeg: elevationDeg - pose.elevationDeg });
  camera.zoomBy(focalLength / pose.focalLength, pose.principalPoint);
  const { principalPoint } = camera.getPose();
  camera.panBy({ x: screenCenter.x - principalPoint.x, y: screenCenter.y - principalPoint.y });
}

function PlacedKitchen({ spec, catalog, placement, size }: PlacedKitchenProps) {
  const viewRef = useRef<KitchenViewHandle>(null);
  const [camera, setCamera] = useState<OrbitCamera>();
  useEffect(() => {
    if (camera) {
      aimCamera(camera, placement, getPhonePose(size));
    }
  }, [camera, placement, size]);
  return (
    <KitchenView
      ref={viewRef}
      spec={spec}
      catalog={catalog}
      hasPatio={false}
      onReady={() => setCamera(viewRef.current?.camera)}
    />
  );
}

/** Stands in for the AR camera: the 3D view's kitchen over a drawn yard. */
export function BrowserArPicture({ spec, catalog, placement }: ArViewProps) {
  const { size, updateLayout } = useViewLayout();
  return (
    <View onLayout={updateLayout} style={styles.picture}>
      <Image aria-hidden source={{ uri: YARD_SVG_URI }} style={StyleSheet.absoluteFill} />
      {placement && (
        // A resized 3D view changes its own pose, so each size gets a new one.
        <PlacedKitchen
          key={`${size.width}x${size.height}`}
          spec={spec}
          catalog={catalog}
          placement={placement}
          size={size}
        />
      )}
      <View style={styles.notice}>
        <StatusBadge icon="information-outline" label="Stand-in for the AR camera" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  notice: { position: 'absolute', bottom: 112, alignSelf: 'center' },
});

import { clamp, type Box, type Point3 } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { getBoundingBox } from '../kitchen/boxes';
import { frameBoxes } from './framing';
import { createInertia, createTransition, easeOut, type CameraMotion } from './motions';
import { clampPan, findPivot, orbitPose, panPose, zoomPose } from './poseChanges';
import type { CameraPose, ScreenPoint, ViewAngles, Viewport } from './types';

export type CameraSettings = {
  boxes: Box[];
  viewport: Viewport;
  defaultAngles: ViewAngles;
  isAnimated: boolean;
  /** Scales the current pose with the viewport, in place of framing the kitchen again. */
  shouldKeepFraming?: boolean;
};

const ORBIT_DEG_PER_POINT = { azimuth: 0.4, elevation: 0.25 };
const MIN_FLING_POINTS_PER_SECOND = 80;
/** Relative to the zoom that frames the whole kitchen. */
const ZOOM_LIMITS = { min: 0.25, max: 6 };
const MIN_CLOSE_UP_ZOOM = 1.25;

function toAngleChange(translation: ScreenPoint): ViewAngles {
  return {
    azimuthDeg: -translation.x * ORBIT_DEG_PER_POINT.azimuth,
    elevationDeg: translation.y * ORBIT_DEG_PER_POINT.elevation,
  };
}

/** The camera of a kitchen view. It runs no timer: a listener requests a frame, and each frame calls `advanceMotion`. */
export class OrbitCamera {
  private pose: CameraPose;
  private bounds: Box;
  private framedFocalLength: number;
  private motion: CameraMotion | undefined;
  private motionElapsedMs = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private settings: CameraSettings) {
    this.bounds = getBoundingBox(settings.boxes);
    this.pose = frameBoxes(settings.boxes, { viewport: settings.viewport, angles: settings.defaultAngles });
    this.framedFocalLength = this.pose.focalLength;
  }

  readonly getPose = (): CameraPose => this.pose;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Frames the kitchen again only if its overall size, the viewport or the default angles have changed. */
  updateSettings(settings: CameraSettings): void {
    const { settings: previousSettings, bounds: previousBounds } = this;
    this.settings = settings;
    this.bounds = getBoundingBox(settings.boxes);
    if (settings.shouldKeepFraming) {
      this.scaleWithViewport(previousSettings.viewport);
    } else if (!isEqual(settings.defaultAngles, previousSettings.defaultAngles)) {
      this.frameKitchen(settings.defaultAngles);
    } else if (!isEqual(settings.viewport, previousSettings.viewport) || !isEqual(this.bounds, previousBounds)) {
      this.frameKitchen(this.getFinalPose());
    }
  }

  /** The pose at the end of the current motion. */
  getFinalPose(): CameraPose {
    return this.motion?.getPose(1) ?? this.pose;
  }

  frameKitchen(angles: ViewAngles): void {
    const { boxes, viewport, isAnimated } = this.settings;
    const framedPose = frameBoxes(boxes, { viewport, angles });
    this.framedFocalLength = framedPose.focalLength;
    if (isAnimated) {
      this.startMotion(createTransition(this.pose, framedPose));
    } else {
      this.setPose(framedPose);
    }
  }

  orbitBy(translation: ScreenPoint): void {
    this.turnBy(toAngleChange(translation));
  }

  turnBy(change: ViewAngles): void {
    this.setClampedPose(orbitPose(this.pose, change, this.getPivot()));
  }

  panBy(translation: ScreenPoint): void {
    this.setClampedPose(panPose(this.pose, translation));
  }

  zoomBy(factor: number, focalPoint: ScreenPoint): void {
    const zoom = this.getZoom();
    this.setClampedPose(zoomPose(this.pose, clamp(zoom * factor, ZOOM_LIMITS.min, ZOOM_LIMITS.max) / zoom, focalPoint));
  }

  /** `velocity` is that of the finger at the end of an orbit, in points per second. */
  startInertia(velocity: ScreenPoint): void {
    if (this.settings.isAnimated && Math.hypot(velocity.x, velocity.y) >= MIN_FLING_POINTS_PER_SECOND) {
      this.startMotion(createInertia(this.pose, toAngleChange(velocity), this.getPivot()));
    }
  }

  stopInertia(): void {
    if (this.motion?.kind === 'inertia') {
      this.motion = undefined;
    }
  }

  advanceMotion(elapsedMs: number): void {
    const { motion } = this;
    if (!motion) {
      return;
    }
    this.motionElapsedMs += elapsedMs;
    const timeFraction = Math.min(1, this.motionElapsedMs / motion.durationMs);
    this.setPose(motion.getPose(easeOut(timeFraction)), timeFraction < 1 ? motion : undefined);
  }

  private scaleWithViewport(previous: Viewport): void {
    const { center, width } = this.settings.viewport;
    const factor = width / previous.width;
    const translation = { x: center.x - previous.center.x, y: center.y - previous.center.y };
    this.framedFocalLength *= factor;
    this.setPose(zoomPose(panPose(this.getFinalPose(), translation), factor, center));
  }

  private getZoom(): number {
    return this.pose.focalLength / this.framedFocalLength;
  }

  /** A close-up turns about the detail in view; the whole kitchen turns about its center. */
  private getPivot(): Point3 {
    return this.getZoom() >= MIN_CLOSE_UP_ZOOM
      ? findPivot(this.pose, this.settings.viewport, this.bounds)
      : this.pose.target;
  }

  private startMotion(motion: CameraMotion): void {
    this.motionElapsedMs = 0;
    this.setPose(this.pose, motion);
  }

  private setClampedPose(pose: CameraPose): void {
    this.setPose(clampPan(pose, this.settings.viewport, this.bounds));
  }

  private setPose(pose: CameraPose, motion?: CameraMotion): void {
    this.pose = pose;
    this.motion = motion;
    this.listeners.forEach(listener => listener());
  }
}

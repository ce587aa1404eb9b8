import brickAlbedo from '../../assets/textures/sid-brick-albedo.jpg';
import brickNormal from '../../assets/textures/sid-brick-normal.jpg';
import brickTint from '../../assets/textures/sid-brick-tint.jpg';
import ledgestoneAlbedo from '../../assets/textures/sid-ledgestone-albedo.jpg';
import ledgestoneNormal from '../../assets/textures/sid-ledgestone-normal.jpg';
import ledgestoneTint from '../../assets/textures/sid-ledgestone-tint.jpg';
import plankAlbedo from '../../assets/textures/sid-plank-albedo.jpg';
import plankNormal from '../../assets/textures/sid-plank-normal.jpg';
import plankTint from '../../assets/textures/sid-plank-tint.jpg';
import porcelainAlbedo from '../../assets/textures/sid-porcelain-albedo.jpg';
import porcelainNormal from '../../assets/textures/sid-porcelain-normal.jpg';
import porcelainTint from '../../assets/textures/sid-porcelain-tint.jpg';
import stuccoAlbedo from '../../assets/textures/sid-stucco-albedo.jpg';
import stuccoNormal from '../../assets/textures/sid-stucco-normal.jpg';
import stuccoTint from '../../assets/textures/sid-stucco-tint.jpg';
import bluestoneAlbedo from '../../assets/textures/top-bluestone-albedo.jpg';
import bluestoneNormal from '../../assets/textures/top-bluestone-normal.jpg';
import concreteCharcoalAlbedo from '../../assets/textures/top-concrete-charcoal-albedo.jpg';
import concreteCharcoalNormal from '../../assets/textures/top-concrete-charcoal-normal.jpg';
import graniteBlackAlbedo from '../../assets/textures/top-granite-black-albedo.jpg';
import graniteBlackNormal from '../../assets/textures/top-granite-black-normal.jpg';
import graniteIvoryAlbedo from '../../assets/textures/top-granite-ivory-albedo.jpg';
import graniteIvoryNormal from '../../assets/textures/top-granite-ivory-normal.jpg';
import quartziteWhiteAlbedo from '../../assets/textures/top-quartzite-white-albedo.jpg';
import quartziteWhiteNormal from '../../assets/textures/top-quartzite-white-normal.jpg';
import travertineAlbedo from '../../assets/textures/top-travertine-albedo.jpg';
import travertineNormal from '../../assets/textures/top-travertine-normal.jpg';
import type { TextureSource } from '../services/graphics';

type SurfaceFinish = { albedo: TextureSource; normal: TextureSource; roughness: number };

/** `tintMask` is white where the chosen color applies, and black on mortar. */
type SidingFinish = SurfaceFinish & { tintMask: TextureSource };

const COUNTERTOP_FINISHES: Record<string, SurfaceFinish> = {
  'TOP-GRANITE-BLACK': { albedo: graniteBlackAlbedo, normal: graniteBlackNormal, roughness: 0.16 },
  'TOP-GRANITE-IVORY': { albedo: graniteIvoryAlbedo, normal: graniteIvoryNormal, roughness: 0.2 },
  'TOP-QUARTZITE-WHITE': { albedo: quartziteWhiteAlbedo, normal: quartziteWhiteNormal, roughness: 0.2 },
  'TOP-CONCRETE-CHARCOAL': { albedo: concreteCharcoalAlbedo, normal: concreteCharcoalNormal, roughness: 0.55 },
  'TOP-BLUESTONE': { albedo: bluestoneAlbedo, normal: bluestoneNormal, roughness: 0.65 },
  'TOP-TRAVERTINE': { albedo: travertineAlbedo, normal: travertineNormal, roughness: 0.5 },
};

const SIDING_FINISHES: Record<string, SidingFinish> = {
  'SID-LEDGESTONE': { albedo: ledgestoneAlbedo, normal: ledgestoneNormal, tintMask: ledgestoneTint, roughness: 0.9 },
  'SID-STUCCO': { albedo: stuccoAlbedo, normal: stuccoNormal, tintMask: stuccoTint, roughness: 0.95 },
  'SID-BRICK': { albedo: brickAlbedo, normal: brickNormal, tintMask: brickTint, roughness: 0.88 },
  'SID-PLANK': { albedo: plankAlbedo, normal: plankNormal, tintMask: plankTint, roughness: 0.62 },
  'SID-PORCELAIN': { albedo: porcelainAlbedo, normal: porcelainNormal, tintMask: porcelainTint, roughness: 0.35 },
};

/** A countertop that was added to the catalog after this release is drawn as plain concrete. */
export function getCountertopFinish(countertopId: string): SurfaceFinish {
  return COUNTERTOP_FINISHES[countertopId] ?? COUNTERTOP_FINISHES['TOP-CONCRETE-CHARCOAL'];
}

/** A siding that was added to the catalog after this release is drawn as plain stucco. */
export function getSidingFinish(sidingId: string): SidingFinish {
  return SIDING_FINISHES[sidingId] ?? SIDING_FINISHES['SID-STUCCO'];
}

import { getColor, type Catalog, type Finishes } from '@patiowright/core';
import type { ViroMaterial } from '@reactvision/react-viro';
import contactShadowImage from '../../../../assets/textures/contact-shadow.png';
import hardwareAlbedo from '../../../../assets/textures/hardware-albedo.png';
import hardwareMetalness from '../../../../assets/textures/hardware-metalness.png';
import hardwareRoughness from '../../../../assets/textures/hardware-roughness.png';
import { getCountertopFinish, getSidingFinish } from '../../../scene/finishes';
import { SIDING_MEAN_ALBEDO } from '../../../scene/mesh/textureScale';
import type { MaterialId } from '../../../scene/mesh/types';

// No material has a normal map, because ViroGeometry takes no tangents.
const STONE: ViroMaterial = { lightingModel: 'PBR', metalness: 0, wrapS: 'Repeat', wrapT: 'Repeat' };

export function buildViroMaterials(finishes: Finishes, catalog: Catalog): Record<MaterialId, ViroMaterial> {
  const countertop = getCountertopFinish(finishes.countertopId);
  const siding = getSidingFinish(finishes.sidingId);
  return {
    countertop: { ...STONE, diffuseTexture: countertop.albedo, roughness: countertop.roughness },
    siding: {
      ...STONE,
      diffuseTexture: siding.albedo,
      diffuseColor: getColor(catalog, finishes.colorId).hex,
      roughness: siding.roughness,
      // Viro multiplies the color by the gray texture. diffuseColor cannot exceed 1, so the shader restores its brightness.
      shaderModifiers: { fragment: `_output_color.rgb /= ${SIDING_MEAN_ALBEDO};` },
    },
    hardware: {
      lightingModel: 'PBR',
      diffuseTexture: hardwareAlbedo,
      roughnessTexture: hardwareRoughness,
      metalnessTexture: hardwareMetalness,
      wrapS: 'Clamp',
      wrapT: 'Repeat',
    },
    contactShadow: {
      lightingModel: 'Constant',
      diffuseTexture: contactShadowImage,
      blendMode: 'Alpha',
      writesToDepthBuffer: false,
    },
  };
}

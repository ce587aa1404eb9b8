import { SRGBColorSpace, type Texture } from 'three';
import contactShadowImage from '../../../assets/textures/contact-shadow.png';
import hardwareAlbedo from '../../../assets/textures/hardware-albedo.png';
import hardwareEmissive from '../../../assets/textures/hardware-emissive.png';
import hardwareMetalness from '../../../assets/textures/hardware-metalness.png';
import hardwareRoughness from '../../../assets/textures/hardware-roughness.png';
import paversAlbedo from '../../../assets/textures/pavers-albedo.jpg';
import paversNormal from '../../../assets/textures/pavers-normal.jpg';
import { ATLAS_COLOR, ATLAS_DATA, LOOKUP_DATA, TILED_COLOR, TILED_DATA, type TextureCache } from './TextureCache';

/** The textures that do not depend on a design's finishes. */
export type BaseTextures = {
  hardware: { map: Texture; roughnessMap: Texture; metalnessMap: Texture; emissiveMap: Texture };
  pavers: { map: Texture; normalMap: Texture };
  contactShadow: Texture;
};

export async function loadBaseTextures(textures: TextureCache): Promise<BaseTextures> {
  const [map, roughnessMap, metalnessMap, emissiveMap, paverMap, paverNormalMap, contactShadow] = await Promise.all([
    textures.getTexture(hardwareAlbedo, ATLAS_COLOR),
    textures.getTexture(hardwareRoughness, ATLAS_DATA),
    textures.getTexture(hardwareMetalness, ATLAS_DATA),
    textures.getTexture(hardwareEmissive, ATLAS_COLOR),
    textures.getTexture(paversAlbedo, TILED_COLOR),
    textures.getTexture(paversNormal, TILED_DATA),
    textures.getTexture(contactShadowImage, { ...LOOKUP_DATA, colorSpace: SRGBColorSpace }),
  ]);
  return {
    hardware: { map, roughnessMap, metalnessMap, emissiveMap },
    pavers: { map: paverMap, normalMap: paverNormalMap },
    contactShadow,
  };
}

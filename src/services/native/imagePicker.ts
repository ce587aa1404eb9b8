import { launchCamera, launchImageLibrary, type Asset, type OptionsCommon } from 'react-native-image-picker';
import type { ImagePicker, LocalImage } from '../files';

const MAX_IMAGE_SIZE_PX = 2048;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIZE_PX,
  maxHeight: MAX_IMAGE_SIZE_PX,
  // These two options make the picker convert HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
};

function convertAsset({ uri, fileName, type, width, height }: Asset): LocalImage {
  if (!uri || !fileName || !type || !width || !height) {
    throw new Error('Image picker returned an asset without uri, fileName, type, width or height');
  }
  // On iOS the picker reports JPEG as image/jpg, which is not a registered media type.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return { uri, name: fileName, mimeType, widthPx: width, heightPx: height };
}

export function createNativeImagePicker(): ImagePicker {
  return {
    pickImage: async source => {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { assets, errorCode, errorMessage } = await launchPicker(PICKER_OPTIONS);
      if (errorCode) {
        throw new Error(`Image picker failed: source=${source}, errorCode=${errorCode}, errorMessage=${errorMessage}`);
      }
      const asset = assets?.[0];
      return asset ? convertAsset(asset) : null;
    },
  };
}

import type { ImagePicker, LocalImage } from '../../src/services/files';
import { createObservable, type Observable } from './observable';

/** `nextImage` is what the user picks, with a `data:` URI. Null cancels the picker. */
export type FakeImagePicker = ImagePicker & { nextImage: Observable<LocalImage | null> };

export function createFakeImagePicker(): FakeImagePicker {
  const nextImage = createObservable<LocalImage | null>(null);
  return { nextImage, pickImage: async () => nextImage.getValue() };
}

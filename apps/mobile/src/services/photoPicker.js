import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

export const photoPicker = {
  /** Resolves to a JPEG's `{ uri, width, height }`, or null when the user cancels. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (canceled) return null;
    // The iOS picker returns HEIC, which the server cannot decode.
    const image = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  },
};

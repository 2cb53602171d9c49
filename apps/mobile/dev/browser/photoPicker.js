import { launchImageLibraryAsync } from 'expo-image-picker';
import { convertPhoto } from '../../src/services/photoConversion';

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** A photo carries its content as a data URL, so it survives a reload and leaves no file behind. */
export const photoPicker = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (canceled) return null;
    const { uri, width, height } = await convertPhoto(assets[0].uri);
    return { dataUrl: await readDataUrl(await fetchBlob(uri)), width, height };
  },
  recoverPhoto: async () => null,
  getUri: ({ dataUrl }) => dataUrl,
  buildFormPart: ({ dataUrl }) => fetchBlob(dataUrl),
  deletePhoto() {},
  clearPhotos() {},
};

import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { convertPhoto } from './photoConversion';

/** The system may empty the cache directory while a draft still needs its photo. */
function getPhotoDirectory() {
  return new Directory(Paths.document, 'draftPhotos');
}

/** A photo holds a file name rather than a URI, because an iOS update moves the app's directory. */
function getPhotoFile({ fileName }) {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

async function storePickedPhoto(pickerResult) {
  const asset = pickerResult?.assets?.[0];
  if (!asset) return null;

  const { uri, width, height } = await convertPhoto(asset.uri);
  const file = new File(uri);
  const photo = { fileName: file.name, width, height };
  getPhotoDirectory().create({ idempotent: true });
  await file.move(getPhotoFile(photo));
  return photo;
}

/** A photo is a JSON value with `width` and `height`. It stays valid until it is deleted. */
export const photoPicker = {
  /** Resolves to a photo, or null when the user cancels. */
  pickPhoto: async () => storePickedPhoto(await launchImageLibraryAsync({ mediaTypes: 'images' })),

  /** Resolves to the photo that was picked while Android destroyed the app's activity, or null. */
  recoverPhoto: async () => storePickedPhoto(await getPendingResultAsync()),

  getUri: (photo) => getPhotoFile(photo).uri,

  /** Resolves to the value that FormData uploads as the photo's file. */
  buildFormPart: async (photo) => ({
    uri: getPhotoFile(photo).uri,
    name: photo.fileName,
    type: 'image/jpeg',
  }),

  deletePhoto: (photo) => deleteIfPresent(getPhotoFile(photo)),
  clearPhotos: () => deleteIfPresent(getPhotoDirectory()),
};

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
  return file;
}

export const sharing = {
  async shareJson({ fileName, json }) {
    const file = createCacheFile(fileName);
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = createCacheFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

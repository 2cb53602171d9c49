import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

function getOutputDirectory() {
  return new Directory(Paths.cache, 'exports');
}

function prepareOutputFile(fileName) {
  const directory = getOutputDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const sharing = {
  async shareJson({ fileName, json }) {
    const file = prepareOutputFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /**
   * `page` is `{ width, height, margin }` in points. Only iOS takes the margin from here, so `html`
   * must set it in an `@page` rule for Android.
   */
  async sharePdf({ fileName, html, page: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = prepareOutputFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** A file is not deleted after sharing, because on Android the receiving app may read it later. */
  async clearFiles() {
    const directory = getOutputDirectory();
    if (directory.exists) directory.delete();
  },
};

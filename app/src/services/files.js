import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The library leaves these unescaped in a file's address, and Android refuses such an address.
const UNADDRESSABLE = /[[\]^|]/g;

export async function shareText({ name, mimeType, text }) {
  const file = new File(Paths.cache, name.replace(UNADDRESSABLE, '-'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** `{ size, text() }` of the file that the user picks, or null. */
export async function pickTextFile() {
  const { assets } = await getDocumentAsync();
  return assets ? new File(assets[0].uri) : null;
}

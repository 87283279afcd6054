import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOADS = 'Downloads';

/** A picked file as FormData takes it: a phone sends a file by its address. */
export const appendFile = (form, { uri, name, mimeType }) =>
  form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });

/** Puts a download where the picture and PDF views, and other apps, can read it. Returns its address. */
export function keepDownload({ bytes, name }) {
  const file = new File(Paths.cache, DOWNLOADS, randomUUID(), name);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function dropDownload(uri) {
  const folder = new File(uri).parentDirectory;
  if (folder.exists) folder.delete();
}

/** Opens the system's share sheet, which offers the apps that can open or store the file. */
export const handOver = ({ uri, type, name }) => shareAsync(uri, { mimeType: type, dialogTitle: name });

/** Removes downloads, and the copies that the pickers leave in the app's cache. */
export function forgetFiles() {
  const ours = [DOWNLOADS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
  for (const entry of Paths.cache.list()) {
    if (ours.includes(entry.name) || entry.name.endsWith('.pdf')) entry.delete();
  }
}

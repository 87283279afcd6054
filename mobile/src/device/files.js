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

export const usesShareSheet = true;

/** Opens the system's share sheet, which offers the apps that can open or store the file. */
export const handOver = ({ uri, type, name }) => shareAsync(uri, { mimeType: type, dialogTitle: name });

function removeFromCache(isUnwanted) {
  for (const entry of Paths.cache.list()) if (isUnwanted(entry.name)) entry.delete();
}

/** An app that is killed leaves behind the downloads that it was showing. */
export const forgetDownloads = async () => removeFromCache((name) => name === DOWNLOADS);

/** Removes downloads, the pickers' copies, and the last PDF that release 0.1.0 showed. */
export const forgetFiles = async () =>
  removeFromCache((name) =>
    [DOWNLOADS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'viewing.pdf'].includes(name),
  );

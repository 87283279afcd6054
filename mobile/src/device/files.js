import { Directory, Paths } from 'expo-file-system';

/** A picked file as FormData takes it: a phone sends a file by its address. */
export const appendFile = (form, { uri, name, mimeType }) =>
  form.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });

/** An address at which the image and PDF views can read a download. */
export const addressOf = (blob) =>
  new Promise((resolve, reject) => {
    const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result), onerror: reject });
    reader.readAsDataURL(blob);
  });

export function releaseAddress() {}

/** Removes the copies that the pickers and the PDF view leave in the app's cache. */
export function forgetFiles() {
  for (const entry of new Directory(Paths.cache).list()) {
    if (/^(DocumentPicker|ImagePicker|ImageManipulator)$|\.pdf$/.test(entry.name)) entry.delete();
  }
}

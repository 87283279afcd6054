export const appendFile = async (form, { uri, name, file }) =>
  form.append('file', file ?? (await (await fetch(uri)).blob()), name);

const downloads = new Map();

export function keepDownload({ bytes, type, name }) {
  const file = new File([bytes], name, { type });
  const uri = URL.createObjectURL(file);
  downloads.set(uri, file);
  return uri;
}

export function dropDownload(uri) {
  downloads.delete(uri);
  URL.revokeObjectURL(uri);
}

/** In an app on an iPhone's home screen, a download opens a preview that has no way back. */
export const usesShareSheet = navigator.standalone === true && Boolean(navigator.canShare);

/** The share sheet opens only just after a tap. Any later, this rejects with a NotAllowedError. */
export async function handOver({ uri, name }) {
  if (!usesShareSheet) return Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return navigator.share({ files: [downloads.get(uri)] }).catch((error) => {
    const closedByThem = error.name === 'AbortError';
    if (!closedByThem) throw error;
  });
}

export async function forgetDownloads() {}
export async function forgetFiles() {}

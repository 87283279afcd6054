export const appendFile = async (form, { uri, name, file }) =>
  form.append('file', file ?? (await (await fetch(uri)).blob()), name);

export const keepDownload = ({ bytes, type }) => URL.createObjectURL(new Blob([bytes], { type }));
export const dropDownload = (uri) => URL.revokeObjectURL(uri);

export async function handOver({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function forgetDownloads() {}
export async function forgetFiles() {}

export const appendFile = async (form, { uri, name, file }) =>
  form.append('file', file ?? (await (await fetch(uri)).blob()), name);
export const addressOf = (blob) => URL.createObjectURL(blob);
export const releaseAddress = (address) => URL.revokeObjectURL(address);
export function forgetFiles() {}

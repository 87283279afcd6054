import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { FILE_TOO_LARGE, LIMITS } from '@rules/limits';
import { TYPES } from './file-types';

// Each picker gives a file that the server will take, or undefined if the person changed their mind.

/** iPhones keep photos as HEIC, which the server cannot read. */
async function asJpeg({ uri, name }) {
  const image = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => Promise.reject(new Error('This picture could not be read. Save it as a JPEG and try again')));
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri: jpeg.uri, name: name.replace(/(\.\w+)?$/, '.jpg'), mimeType: 'image/jpeg' };
}

async function prepare({ assets }) {
  if (!assets?.length) return undefined;
  const [asset] = assets;
  const file = { ...asset, name: asset.name ?? asset.fileName ?? 'photo.jpg' };
  if ((asset.size ?? asset.fileSize) > LIMITS.fileBytes) throw new Error(FILE_TOO_LARGE);
  return /^image\/(?!jpeg|png|webp)/.test(asset.mimeType) ? asJpeg(file) : file;
}

export const pickFile = async () => prepare(await getDocumentAsync({ type: [TYPES.pdf, 'image/*'] }));
export const pickPhoto = async () => prepare(await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 }));

const PLAN_TYPES = [TYPES.pdf, TYPES.docx, TYPES.pptx];

/** A picker's filter can be switched off, and a computer without Office gives a .docx no type. */
export async function pickLessonPlan() {
  const file = await prepare(await getDocumentAsync({ type: [...PLAN_TYPES, 'image/*'] }));
  if (!file || PLAN_TYPES.includes(file.mimeType) || file.mimeType?.startsWith('image/')) return file;
  if (/\.(pdf|docx|pptx|jpe?g|png|webp)$/i.test(file.name)) return file;
  throw new Error('Choose a PDF, a picture, or a Word (.docx) or PowerPoint (.pptx) file');
}

/**
 * It has no filter, since systems give a CSV file many types. `advice` says what to do about one that is too large. A
 * browser will not send a file that has been saved again since it was picked, so its bytes are kept.
 */
export async function pickSpreadsheet(advice) {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (asset?.size > LIMITS.fileBytes) throw new Error(`${FILE_TOO_LARGE}. ${advice}`);
  return asset?.file ? { ...asset, file: new Blob([await asset.file.arrayBuffer()]) } : asset;
}

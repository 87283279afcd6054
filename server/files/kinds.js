import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';

// What each kind of upload may be. One with a `longestSide` is shown to many people, so its pictures are redrawn.

const PICTURES = ['jpg', 'png', 'webp'];

export const PHOTOS = { extensions: PICTURES, message: 'Choose a JPEG, PNG or WebP picture', longestSide: 1600 };
export const DOCUMENTS = { extensions: ['pdf', ...PICTURES], message: 'Choose a PDF, or a JPEG, PNG or WebP picture' };
export const LESSON_PLANS = {
  extensions: ['pdf', 'docx', 'pptx', ...PICTURES],
  message: 'Choose a PDF, a Word (.docx) or PowerPoint (.pptx) file, or a JPEG, PNG or WebP picture',
  longestSide: 2400,
};

export const isPicture = (extension) => PICTURES.includes(extension);

const PDF_MARK = '%PDF-';
// Readers allow this much before the mark, and some scanners and web servers put something there.
const PDF_LEAD_BYTES = 1024;

/** The extension that a file's content calls for, or undefined. */
export async function extensionOf(file) {
  const type = await fileTypeFromFile(file);
  if (type) return type.ext;
  const head = await buffer(createReadStream(file, { end: PDF_LEAD_BYTES + PDF_MARK.length - 1 }));
  return head.includes(PDF_MARK) ? 'pdf' : undefined;
}

import pLimit from 'p-limit';
import { invalid } from '../errors.js';

// A camera's JPEG is shrunk as it is read. Any other picture may be held whole, at up to eight bytes a pixel.
const MOST_MEGAPIXELS = { fromCamera: 210, other: 25 };
// Hundreds of rows are held at once, however long they are.
const MOST_PIXELS_ACROSS = 20_000;

const oneAtATime = pLimit(1);

function refuseAsDamaged() {
  throw invalid({ file: 'This picture is damaged. Save it again, or choose another' });
}

/** The picture in `format`: upright, no larger than `longestSide`, and with no metadata, its location included. */
export const redraw = (file, longestSide, format = 'jpg') =>
  oneAtATime(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    // Some phone cameras write JPEGs that the decoder warns of, and reads whole.
    const picture = sharp(file, { failOn: 'error', limitInputPixels: false });

    const { format: given, isProgressive, width, height } = await picture.metadata().catch(refuseAsDamaged);
    const most = MOST_MEGAPIXELS[given === 'jpeg' && !isProgressive ? 'fromCamera' : 'other'];
    if (Math.max(width, height) > MOST_PIXELS_ACROSS) throw invalid({ file: 'This picture is too long. Crop it' });
    if (width * height > most * 1e6) {
      throw invalid({ file: `This picture has too many pixels. Save it at under ${most} megapixels` });
    }
    return picture
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .autoOrient()
      .flatten({ background: 'white' })
      .toFormat(format)
      .toBuffer()
      .catch(refuseAsDamaged);
  });

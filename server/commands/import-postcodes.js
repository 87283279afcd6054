import { OperatorError } from '../errors.js';
import { describeSkipped, readPostcodes } from '../places/postcode-reader.js';
import { replacePostcodes } from '../places/postcode-table.js';
import { placeHomes } from '../teachers/profile.js';
import { withData } from './data-folder.js';

const PROGRESS_EVERY = 100_000;

const spelled = (count) => count.toLocaleString('en-GB');

export const importPostcodesCommand = (config, files) =>
  withData(config, async (ctx) => {
    const skipped = new Map();
    let read = 0;

    async function* withProgress() {
      let reported = 0;
      for await (const batch of readPostcodes(files, skipped)) {
        yield batch;
        read += batch.length;
        if (read - reported >= PROGRESS_EVERY) console.log(`Read ${spelled((reported = read))} postcodes`);
      }
    }

    const held = await replacePostcodes(ctx, withProgress()).catch((error) => {
      if (error instanceof OperatorError) error.message += '\nThe postcodes in use have not changed.';
      throw error;
    });
    console.log(`Imported ${spelled(held)} postcode${held === 1 ? '' : 's'}`);
    for (const line of describeSkipped(skipped)) console.log(line);
    if (read > held) console.log(`  ${spelled(read - held)} skipped: the postcode was given before`);
    const placed = await placeHomes(ctx);
    if (placed) console.log(`Teachers whose homes could now be placed: ${spelled(placed)}`);
  });

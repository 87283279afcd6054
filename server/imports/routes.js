import { stringify } from 'csv-stringify/sync';
import * as field from '../../rules/fields.js';
import { receiveBytes } from '../files/uploads.js';
import { allow } from '../http/access.js';
import { flag, listOf, record, text, whole } from '../http/replies.js';
import { importList } from './importing.js';
import { LAYOUTS } from './layouts.js';
import { withAdvice } from './limits.js';
import { readList } from './reader.js';
import { schoolImporter } from './schools.js';
import { teacherImporter } from './teachers.js';

const IMPORTERS = { teachers: teacherImporter, schools: schoolImporter };

const OUTCOME = record({
  added: whole,
  existing: whole,
  problems: listOf(record({ row: whole, name: text, message: text, left_out: flag })),
  notes: listOf(text),
  items: listOf(record({ row: whole, name: text, existing: flag, detail: text, caution: text })),
});

async function listIn(request, kind) {
  try {
    return await readList(kind, await receiveBytes(request));
  } catch (error) {
    throw withAdvice(error, kind);
  }
}

export function importRoutes(app, ctx) {
  for (const [kind, importerFor] of Object.entries(IMPORTERS)) {
    app.post(
      `/coordinator/${kind}/import`,
      allow('coordinator', `Add ${kind} from a CSV or .xlsx file (multipart: file). With \`dry_run\`, store nothing`, {
        querystring: field.record({ dry_run: field.flag() }),
        reply: OUTCOME,
      }),
      async (request) => {
        const list = await listIn(request, kind);
        return importList(ctx, await importerFor(ctx, request.user), list, {
          ...request.query,
          takeTurn: app.takeTurn,
        });
      },
    );

    app.get(
      `/coordinator/${kind}/template.csv`,
      allow('coordinator', `An empty list of ${kind} to fill in`),
      (_request, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${kind}.csv"`)
          .send(stringify([LAYOUTS[kind].template], { bom: true, record_delimiter: 'windows' })),
    );
  }
}

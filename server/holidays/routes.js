import { holidaysForm } from '../../rules/forms.js';
import { allow, SIGNED_IN } from '../http/access.js';
import { flag, pageOf, record, text, whole } from '../http/replies.js';
import { readHolidays, saveHolidays } from './holidays.js';

const HOLIDAYS = pageOf(record({ from: text, to: text, label: text, bank: flag }), { revision: whole });

export function holidayRoutes(app, ctx) {
  app.get('/holidays', allow(SIGNED_IN, 'Bank holidays and the agency’s own', { reply: HOLIDAYS }), () =>
    readHolidays(ctx),
  );

  app.put(
    '/holidays',
    allow('coordinator', 'Replace the agency’s own holidays', { body: holidaysForm, reply: HOLIDAYS }),
    ({ body }) =>
      ctx.write(async (tx) => {
        await saveHolidays(tx, body);
        return readHolidays(tx);
      }),
  );
}

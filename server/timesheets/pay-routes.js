import { fileOfPayRun, PAY_FILES } from '../../rules/claims.js';
import * as field from '../../rules/fields.js';
import { paidUpToForm, payRunForm } from '../../rules/forms.js';
import { allow, WORKERS } from '../http/access.js';
import { noContent, pageOf } from '../http/replies.js';
import { keyOf, listQuery } from '../http/validation.js';
import { csvOfPayRun, sendCsv } from './csv.js';
import { listUnpaidDays } from './days.js';
import { paymentsTo } from './ledger.js';
import { closePayRun, listPayRuns, payRun, undoPayRun } from './pay-runs.js';
import { DAY, PAY_RUN, PAYMENT, TO_PAY } from './shapes.js';
import { openRun, toPay } from './to-pay.js';

export function payRoutes(app, ctx) {
  app.get(
    '/coordinator/pay-runs/next',
    allow('coordinator', 'What is to pay: approved hours, less what earlier pay runs have paid', {
      querystring: paidUpToForm,
      reply: TO_PAY,
    }),
    ({ query }) => toPay(ctx, query),
  );

  app.post(
    '/coordinator/pay-runs',
    allow('coordinator', 'Close a pay run. Takes an Idempotency-Key header', { body: payRunForm, reply: PAY_RUN }),
    async (request, reply) => {
      const form = { ...request.body, key: keyOf(request) };
      const run = await openRun(ctx, form);
      return reply.code(201).send(await ctx.write((tx) => closePayRun(tx, request.user.id, form, run)));
    },
  );

  app.get(
    '/coordinator/pay-runs',
    allow('coordinator', 'Closed pay runs, latest first', { querystring: listQuery(), reply: pageOf(PAY_RUN) }),
    ({ query }) => listPayRuns(ctx, query),
  );

  app.get(
    '/coordinator/pay-runs/:id.csv',
    allow('coordinator', 'A pay run’s file, with a line for each day or for each teacher', {
      querystring: field.record({ by: field.choice(PAY_FILES).default('day') }),
    }),
    async ({ params, query: { by } }, reply) => {
      const run = await payRun(ctx, params.id);
      return sendCsv(reply, fileOfPayRun(run, by), csvOfPayRun(ctx, run, by));
    },
  );

  app.delete(
    '/coordinator/pay-runs/:id',
    allow('coordinator', 'Undo the latest pay run'),
    noContent(({ params }) => ctx.write((tx) => undoPayRun(tx, params.id))),
  );

  for (const [id, whose] of Object.entries({ ':id': 'A teacher’s', deleted: 'Deleted accounts’' })) {
    app.get(
      `/coordinator/teachers/${id}/unpaid`,
      allow('coordinator', `${whose} days that are to pay, waiting or missing`, {
        querystring: listQuery(),
        reply: pageOf(DAY),
      }),
      ({ params, query }) => listUnpaidDays(ctx, params.id, query),
    );
  }

  app.get(
    '/me/payments',
    allow(WORKERS, 'The hours that have gone to payroll for each day, and when', { reply: pageOf(PAYMENT) }),
    async ({ user }) => ({ items: await paymentsTo(ctx, user.id), next: null }),
  );
}

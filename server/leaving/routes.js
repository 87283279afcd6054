import { allow, SIGNED_IN } from '../http/access.js';
import { listOf, maybe, noContent, number, record, text, whole } from '../http/replies.js';
import { PAYMENT } from '../timesheets/shapes.js';
import { deleteAccount } from './deletion.js';
import { deletionWarnings } from './unpaid.js';

const WARNINGS = record({
  upcoming_jobs: whole,
  unapproved_timesheets: whole,
  days: listOf(
    record({
      job_id: text,
      date: text,
      school_name: text,
      status: text,
      hours: maybe(number),
      correction: maybe(PAYMENT),
    }),
  ),
});

export function leavingRoutes(app, ctx) {
  app.get(
    '/me/deletion',
    allow(SIGNED_IN, 'What deleting the account would leave undone', { reply: WARNINGS }),
    ({ user }) => deletionWarnings(ctx, user.id),
  );

  app.delete(
    '/me',
    allow(SIGNED_IN, 'Delete the account'),
    noContent(({ user }) => ctx.write((tx) => deleteAccount(tx, user))),
  );
}

import { allow, SIGNED_IN } from '../http/access.js';
import { noContent } from '../http/replies.js';
import { deleteAccount, deletionWarnings } from './deletion.js';

export function leavingRoutes(app, ctx) {
  app.get('/me/deletion', allow(SIGNED_IN, 'What deleting the account would leave undone'), ({ user }) =>
    deletionWarnings(ctx, user),
  );

  app.delete(
    '/me',
    allow(SIGNED_IN, 'Delete the account'),
    noContent(({ user }) => deleteAccount(ctx, user)),
  );
}

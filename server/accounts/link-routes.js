import { credentialsForm } from '../../rules/forms.js';
import { checked } from '../errors.js';
import { allow, ANYONE } from '../http/access.js';
import { askToReset, confirmAddress, userOfEmailLink, userOfUnsubscribeLink } from './addresses.js';
import { updateUser } from './me.js';
import { linkPage, orShowAgain } from './pages.js';
import { readPasswordLink, spentLink, usePasswordLink } from './password-links.js';
import { hashPassword, signIn } from './users.js';

// The pages that links lead to. Mail scanners fetch links, so only a POST changes anything.

function passwordRoutes(app, ctx, show) {
  const options = linkPage('The page of a one-time link');

  app.get('/auth/password', options, async ({ query }, reply) => {
    const { email, used } = await readPasswordLink(ctx, query.token);
    if (used) throw spentLink();
    return show(reply, 'password', { fixedEmail: email });
  });

  /** A form sent twice, as by a double tap, finds its link used. All is well if what it asked for is now so. */
  async function insistItWasSet({ query, body, ip }, password) {
    const { email } = await readPasswordLink(ctx, query.token);
    if (checked(credentialsForm, { email, ...body }).email !== email) throw spentLink();
    await signIn(ctx, { email, password }, ip).catch((error) => Promise.reject(error.fields ? spentLink() : error));
  }

  app.post('/auth/password', options, async (request, reply) => {
    const { token } = request.query;
    const { email: fixedEmail } = await readPasswordLink(ctx, token);
    const typed = { ...request.body, ...(fixedEmail && { email: fixedEmail }) };
    const showForm = (fields) => show(reply, 'password', { fixedEmail, fields, email: typed.email });
    return orShowAgain(reply, 'password', showForm, async () => {
      const { email, password } = checked(credentialsForm, typed);
      const password_hash = await hashPassword(password);
      const set = await ctx.write((tx) => usePasswordLink(tx, token, { email, password_hash }));
      if (!set) await insistItWasSet(request, password);
      return show(reply, 'message', { title: 'All set', message: 'You can now sign in with your new password.' });
    });
  });
}

function forgotRoutes(app, ctx, show) {
  const options = allow(ANYONE, 'The page for a forgotten password');
  const emailForm = credentialsForm.pick(['email']);
  const showForm = (reply, data) => show(reply, 'forgot', { canMail: Boolean(ctx.config.mail), ...data });

  app.get('/auth/forgot', options, async (request, reply) => showForm(reply));
  app.post('/auth/forgot', options, async ({ body, ip }, reply) => {
    if (!ctx.config.mail) return showForm(reply.code(409));
    const again = (fields) => showForm(reply, { fields, email: body?.email });
    return orShowAgain(reply, 'email', again, async () => {
      const { email } = checked(emailForm, body);
      await ctx.write((tx) => askToReset(tx, email, ip));
      return showForm(reply, { sent: true });
    });
  });
}

function addressRoutes(app, ctx, show) {
  const confirming = linkPage('The page that confirms an email address');
  const confirmed = (reply, { email }) =>
    show(reply, 'message', { title: 'Address confirmed', message: `We can now email you at ${email}.` });

  app.get('/auth/email', confirming, async ({ query }, reply) => {
    const user = await userOfEmailLink(ctx, query.token);
    if (user.email_confirmed_at) return confirmed(reply, user);
    const message = `Is ${user.email} yours, and did you make an account here? If not, close this page.`;
    return show(reply, 'question', { title: 'Confirm your email address', message, answer: 'Confirm my address' });
  });
  app.post('/auth/email', confirming, async ({ query }, reply) => {
    const user = await userOfEmailLink(ctx, query.token);
    await ctx.write((tx) => confirmAddress(tx, user));
    return confirmed(reply, user);
  });

  const stopping = linkPage('The page that switches job emails off');
  const stopped = (reply) =>
    show(reply, 'message', { title: 'Job emails are off', message: 'You can switch them on in the app’s Settings.' });

  app.get('/auth/unsubscribe', stopping, async ({ query }, reply) => {
    const user = await userOfUnsubscribeLink(ctx, query.token);
    if (!user.mail_enabled) return stopped(reply);
    const message = `${user.email} will get no more emails about jobs, not even when one of yours is cancelled.`;
    return show(reply, 'question', { title: 'Stop job emails?', message, answer: 'Stop job emails' });
  });
  app.post('/auth/unsubscribe', stopping, async ({ query }, reply) => {
    const user = await userOfUnsubscribeLink(ctx, query.token);
    await ctx.write((tx) => updateUser(tx, user, { mail_enabled: false }));
    return stopped(reply);
  });
}

export function linkRoutes(app, ctx, show) {
  for (const routes of [passwordRoutes, forgotRoutes, addressRoutes]) routes(app, ctx, show);
}

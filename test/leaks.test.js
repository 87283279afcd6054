import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { contentsOf } from './support/contents.js';
import { deploy } from './support/deployment.js';
import { PASSWORD, PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { runCommand } from './support/processes.js';
import { postForm, refresh, signUpAs, visitSignIn } from './support/sign-in.js';

const NOTE_CONNECTIONS = ['--import', new URL('support/note-connections.js', import.meta.url).href];

test('every kind of reply has the security headers, and private ones are not cached', async (t) => {
  const { url, stranger, coordinator } = await startAgency(t);
  const signInPage = visitSignIn(url).address.slice(url.length);
  for (const address of ['/app', '/health', '/me', '/nowhere', signInPage]) {
    const { headers } = await stranger.send('GET', address);
    const policy = headers.get('content-security-policy');
    for (const rule of [
      /default-src 'self';/,
      /frame-ancestors 'none'/,
      /script-src 'self' 'wasm-unsafe-eval';/,
      /img-src 'self' blob:/,
    ]) {
      assert.match(policy, rule, address);
    }
    assert.doesNotMatch(policy, /https?:|\*|'unsafe-eval'/);
    assert.deepEqual(
      ['x-content-type-options', 'referrer-policy', 'cross-origin-opener-policy', 'cross-origin-embedder-policy'].map(
        (name) => headers.get(name),
      ),
      ['nosniff', 'no-referrer', null, null],
    );
    assert.match(headers.get('strict-transport-security'), /max-age/);
  }
  for (const address of ['/me', signInPage]) {
    assert.equal((await coordinator.send('GET', address)).headers.get('cache-control'), 'no-store');
  }
});

test('an upload cannot run as a page, and no address reaches a file by its name', async (t) => {
  const { account, ctx } = await startAgency(t);
  const person = await account();
  const upload = (bytes, name) => person.send('POST', '/documents', multipart(bytes, { kind: 'id' }, name));
  const script = '<script>alert(1)</script>';
  await refused(upload(`<html>${script}`, 'page.pdf'), 400);
  await refused(upload(`<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`, 'picture.png'), 400);

  const { body } = await upload(Buffer.concat([PDF, Buffer.from(script)]), '../../page.html');
  const { headers } = await person.send('GET', body.file_path);
  assert.deepEqual(
    ['content-type', 'content-disposition', 'content-security-policy', 'cache-control'].map((name) =>
      headers.get(name),
    ),
    ['application/pdf', 'attachment', "default-src 'none'; sandbox", 'no-store'],
  );

  const [stored] = await readdir(ctx.uploadsDir);
  for (const address of [`/${stored}`, `/uploads/${stored}`, `/app/${stored}`, '/app/..%2fpackage.json']) {
    assert.ok([403, 404].includes((await person.send('GET', address)).status), address);
  }
});

test('a real process keeps secrets out of its log and tables, and connects to nothing but its database', async (t) => {
  const agency = await deploy(t, { env: { LOG_LEVEL: 'info' }, nodeArgs: NOTE_CONNECTIONS });
  const { url, env, ctx, coordinator } = agency;
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, teacher);
  const job = await agency.job();
  await until(() => phone.received.length);
  await teacher.send('GET', `/schools/${job.school_id}/travel`);

  const form = { email: 'ann@sample.example', password: PASSWORD };
  const { tokens } = await signUpAs(url, form);
  const refreshed = (await refresh(url, tokens)).body;
  const visit = visitSignIn(url);
  const code = await visit.codeFor(form);
  await fetch(`${url}/app/callback?code=${code}`);
  await fetch(`${url}/nowhere%?code=${code}`);
  const link = (await coordinator.post('/coordinator/password-links', form)).url;
  await postForm(link, { password: 'short' });
  const stored = JSON.stringify((await contentsOf(ctx)).tables);

  // A fault of the database is logged too.
  await sql`drop table sign_in_codes`.execute(ctx.db);
  assert.equal((await visit.exchange(code)).status, 500);
  const log = await until(() => agency.servers[0].output().includes('"statusCode":500') && agency.servers[0].output());
  assert.match(log, /"url":"\/auth\/password"/);
  assert.match(log, /sign_in_codes/);

  const secrets = [tokens, refreshed, teacher.tokens].flatMap((pair) => [pair.access_token, pair.refresh_token]);
  secrets.push(PASSWORD, code, visit.code_verifier, new URL(link).searchParams.get('token'));
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret) || stored.includes(secret)),
    [],
  );

  assert.match(log, /^Noting connections$/m);
  const database = env.DATABASE_URL ? [`Connecting to ${new URL(env.DATABASE_URL).host}`] : [];
  assert.deepEqual([...new Set(log.match(/^Connecting to .*/gm))], database);
});

test('data and backups are readable by their owner only', async (t) => {
  const { env, applicant } = await deploy(t);
  await applicant();
  assert.equal((await runCommand(['backup', path.join(env.DATA_DIR, 'backup')], env)).code, 0);
  const names = await readdir(env.DATA_DIR, { recursive: true });
  assert.equal(names.filter((name) => name.endsWith('.pdf')).length, 2);
  for (const name of names) assert.equal((await stat(path.join(env.DATA_DIR, name))).mode & 0o077, 0, name);
});

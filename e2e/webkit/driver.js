import { spawn, spawnSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { freePort } from '../../test/support/processes.js';

// Playwright drives only its own patched WebKit, so this speaks WebDriver to the system's.

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const ADVICE = 'WebKit was not found. On Debian or Ubuntu: apt install webkit2gtk-driver xvfb';

/** Tries `attempt` until it does not throw, and gives its result. */
export async function eventually(attempt) {
  let result;
  await expect(async () => (result = await attempt())).toPass({ intervals: [200], timeout: 30_000 });
  return result;
}

/** A WebKit window on a display of its own, until the test ends. Elements are named by XPath, and waited for. */
export async function openWebKit(t) {
  if (['xvfb-run', 'WebKitWebDriver'].some((program) => spawnSync(program, ['--help']).error)) throw new Error(ADVICE);
  const port = await freePort();
  const args = ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`];
  const driver = spawn('xvfb-run', args, { stdio: 'ignore', detached: true });
  t.after(() => process.kill(-driver.pid));

  async function request(path, body) {
    const options = body && { method: 'POST', body: JSON.stringify(body) };
    const { value } = await (await fetch(`http://127.0.0.1:${port}${path}`, options)).json();
    if (value?.error) throw new Error(`${value.error}: ${value.message} ${options?.body}`);
    return value;
  }

  await eventually(() => request('/status'));
  const { sessionId, capabilities } = await request('/session', { capabilities: {} });
  const send = (path, body) => request(`/session/${sessionId}${path}`, body);
  await send('/window/rect', { width: 450, height: 950 });

  const find = (xpath) => send('/element', { using: 'xpath', value: xpath });
  const run = (script, ...args) => send('/execute/sync', { script: `return (${script})(...arguments)`, args });
  const on = (xpath, command, body) =>
    eventually(async () => {
      const element = await find(xpath);
      await run((node) => node.scrollIntoView({ block: 'center' }), element);
      return send(`/element/${element[ELEMENT]}${command}`, body);
    });
  return {
    version: capabilities.browserVersion,
    goto: (url) => send('/url', { url }),
    find: (xpath) => eventually(() => find(xpath)),
    click: (xpath) => on(xpath, '/click', {}),
    type: (xpath, text) => on(xpath, '/value', { text }),
    picture: async (xpath) => Buffer.from(await on(xpath, '/screenshot'), 'base64'),
    run,
  };
}

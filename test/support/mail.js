import ICAL from 'ical.js';
import { confirmAddress } from '../../server/accounts/addresses.js';
import { startAgency } from './agency.js';
import { startMailServer } from './mail-server.js';
import { postForm } from './sign-in.js';

/** Fetches a page. `submit(n, typed)` posts its nth form as a browser does, and follows a redirect. */
export async function openPage(address, response) {
  const { status, headers } = (response ??= await fetch(address));
  const html = await response.text();
  const forms = [...html.matchAll(/<form[^]*?<\/form>/g)].map(([form]) => ({
    action: new URL(/action="([^"]*)"/.exec(form)?.[1] ?? '', address),
    fields: Object.fromEntries([...form.matchAll(/ name="(\w+)" value="([^"]*)"/g)].map((m) => m.slice(1))),
  }));
  async function submit(index = 0, typed) {
    const body = new URLSearchParams({ ...forms[index].fields, ...typed });
    return openPage(address, await fetch(forms[index].action, { method: 'POST', body }));
  }
  /** Fetches the link whose words start like this. */
  const follow = (words) => openPage(new URL(new RegExp(`href="([^"]*)"[^>]*>(<u>)?${words}`).exec(html)[1], address));
  return { status, headers, html, follow, forms, submit, title: /<h1>(.*)<\/h1>/.exec(html)?.[1] };
}

/** The events of a calendar file, as a parser that did not write it reads them. */
export const eventsIn = (file) =>
  new ICAL.Component(ICAL.parse(String(file))).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return { uid, sequence, summary, location, start, end, status: component.getFirstPropertyValue('status') };
  });

/** An agency that sends its mail to a server of the test's own. */
export async function agencyWithMail(t, { env, ...options } = {}) {
  const mail = await startMailServer(t);
  const agency = await startAgency(t, { ...options, env: { ...mail.env, ...env } });

  /** Lets this much time pass, and gives the messages that then arrive. */
  async function mailAfter(seconds) {
    agency.passMinutes(seconds / 60);
    await agency.worker.catchUp();
    return mail.messages.splice(0);
  }

  async function confirm(person) {
    await person.post('/me/email/confirm');
    const [message] = await mailAfter(0);
    await postForm(message.links[0], {});
    return person;
  }

  /** A teacher whose address is confirmed. */
  async function reader(details) {
    const teacher = await agency.teacher(details);
    await agency.ctx.write((tx) => confirmAddress(tx, teacher));
    return teacher;
  }

  return { ...agency, mail, mailAfter, confirm, reader };
}

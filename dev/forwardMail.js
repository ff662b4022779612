// npm run dev:mail -- [--to ALIAS] [--from ADDRESS] FILE
import { readFile } from 'node:fs/promises';
import { basename, extname, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { createTransport } from 'nodemailer';
import PostalMime from 'postal-mime';
import { MAIL_DOMAIN, PORTS } from './config.js';

/**
 * Sends a nodemailer `message` to the mail host. `to` is an inbox alias or a whole address. Rejects
 * with the SMTP reply in `responseCode` and `response`.
 */
export function sendMail({ port = PORTS.smtp, transportOptions, from, to, ...message }) {
  const transport = createTransport({ host: '127.0.0.1', port, ...transportOptions });
  const recipient = to.includes('@') ? to : `${to}@${MAIL_DOMAIN}`;
  return transport.sendMail({ from, to: recipient, envelope: { from, to: recipient }, ...message });
}

/** Forwards `content`, a mail if `filename` ends in .eml, as the attachment of a new mail. */
export async function forwardMail({ content, filename = 'confirmation.eml', ...options }) {
  const isMail = extname(filename).toLowerCase() === '.eml';
  const subject = isMail ? (await PostalMime.parse(content)).subject : undefined;
  return sendMail({
    subject: `Fwd: ${subject ?? filename}`,
    attachments: [{ filename, content }],
    ...options,
  });
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      to: { type: 'string', default: 'lisbondemo' },
      from: { type: 'string', default: 'ana@example.com' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run dev:mail -- [--to ALIAS] [--from ADDRESS] FILE');
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const content = await readFile(path);
  const { accepted } = await forwardMail({ ...values, content, filename: basename(path) });
  console.log(`Forwarded ${basename(path)} from ${values.from} to ${accepted[0]}`);
}

if (import.meta.url === pathToFileURL(process.argv[1] ?? '').href) {
  await main().catch((error) => {
    const hint = error.code === 'ESOCKET' ? '. Is `npm run dev` running?' : '';
    console.error(`${error.message}${hint}`);
    process.exitCode = 1;
  });
}

import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailSender } from '../../../functions/src/adapters/smtpMailSender.js';

const MESSAGE = { to: 'ana@example.com', subject: '123456 is your code', text: 'Don’t share it.' };

const receivedMails = [];
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, session, callback) =>
    password === 'p@ss' ? callback(null, { user: username }) : callback(new Error('Bad password')),
  async onData(stream, session, callback) {
    receivedMails.push(await PostalMime.parse(await readText(stream)));
    callback();
  },
});
const listener = server.listen(0, '127.0.0.1');
await once(listener, 'listening');

afterAll(() => new Promise((resolve) => server.close(resolve)));

function createSender(password) {
  const url = `smtp://app:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`;
  return createSmtpMailSender({ url, from: 'Fellowfare <no-reply@example.com>' });
}

test('submits the message with the credentials in the URL', async () => {
  await createSender('p@ss').send(MESSAGE);
  expect(receivedMails).toMatchObject([
    {
      from: { name: 'Fellowfare', address: 'no-reply@example.com' },
      to: [{ address: MESSAGE.to }],
      subject: MESSAGE.subject,
      text: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

test('rejects when the server refuses', async () => {
  await expect(createSender('incorrect').send(MESSAGE)).rejects.toThrow('Bad password');
});

test('rejects when it is not configured', async () => {
  await expect(createSmtpMailSender({}).send(MESSAGE)).rejects.toThrow('requires url and from');
});

// nodemailer's defaults, up to ten minutes, exceed the timeout of the calling function.
const SMTP_TIMEOUT_MS = 15_000;

/**
 * A MailSender that submits each message to an SMTP server.
 *
 * @param url for example "smtps://user:password@mail.example.com:465"
 * @param from for example "Fellowfare <no-reply@example.com>"
 */
export function createSmtpMailSender({ url, from }) {
  return {
    async send({ to, subject, text }) {
      if (!url || !from) throw new Error('createSmtpMailSender requires url and from');
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text });
    },
  };
}

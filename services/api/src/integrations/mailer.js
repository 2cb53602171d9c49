import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export function createMailer(config) {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object keeps `to` from being parsed as a list of recipients.
      await transport.sendMail({ from: config.MAIL_FROM, to: { address: to }, subject, text });
    },
  };
}

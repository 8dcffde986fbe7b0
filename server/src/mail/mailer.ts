import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 10_000;

/** Mail is plain text, so that user-supplied names can never become markup. */
export type Mail = { to: string; subject: string; text: string };
export type MailContent = Omit<Mail, 'to'>;

export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

export function createSmtpTransport(config: Config): Transporter {
  return createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createSmtpTransport(config);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}

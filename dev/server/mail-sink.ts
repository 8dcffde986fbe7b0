import { Router } from 'express';
import type { Mail, Mailer } from '@/server/src/mail/mailer';

const MAX_STORED_MAILS = 100;

function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n${'-'.repeat(72)}\n`;
}

/** Replaces SMTP: prints each mail and lists the newest ones at `/dev/mail`. */
export function createMailSink(): { mailer: Mailer; router: Router } {
  let mails: Mail[] = [];
  const mailer: Mailer = {
    async sendMail(mail) {
      mails = [mail, ...mails].slice(0, MAX_STORED_MAILS);
      console.log(formatMail(mail));
    },
  };
  const router = Router().get('/mail', (_request, response) => {
    response.type('text').send(mails.map(formatMail).join('\n') || 'No mail yet.');
  });
  return { mailer, router };
}

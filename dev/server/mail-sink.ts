import { Router } from 'express';
import type { Mail, Mailer } from '@/server/src/mail/mailer';

const MAX_STORED_MAILS = 100;
const SIGN_IN_CODE_LINE = /^\d{6}$/m;

function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n${'-'.repeat(72)}\n`;
}

/** Replaces SMTP: prints sign-in codes and lists the newest mails at `/dev/mail`. */
export function createMailSink(): { mailer: Mailer; router: Router } {
  let mails: Mail[] = [];
  const mailer: Mailer = {
    async sendMail(mail) {
      mails = [mail, ...mails].slice(0, MAX_STORED_MAILS);
      const code = mail.text.match(SIGN_IN_CODE_LINE);
      if (code) console.log(`Sign-in code for ${mail.to}: ${code[0]}`);
    },
  };
  const router = Router().get('/mail', (_request, response) => {
    response.type('text').send(mails.map(formatMail).join('\n') || 'No mail yet.');
  });
  return { mailer, router };
}

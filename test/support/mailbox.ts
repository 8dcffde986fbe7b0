import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 40_000;

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0) {
  const mailsByRecipient = new Map<string, ParsedMail[]>();
  const mailEvents = new EventEmitter().setMaxListeners(0);
  const listMails = (recipient: string) => mailsByRecipient.get(recipient) ?? [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        mailsByRecipient.set(address, [...listMails(address), mail]);
        mailEvents.emit(address);
      }
      callback();
    },
  });
  // A server process that a test kills resets its SMTP connections.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  /** Resolves with the newest mail to `recipient` whose text matches `pattern`. */
  async function waitForMail(recipient: string, pattern: RegExp): Promise<ParsedMail> {
    const mail = listMails(recipient).findLast(({ text = '' }) => pattern.test(text));
    if (mail) return mail;
    await once(mailEvents, recipient, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    return waitForMail(recipient, pattern);
  }

  async function readSignInCode(recipient: string) {
    const codePattern = /^\d{6}$/m;
    const { text = '' } = await waitForMail(recipient, codePattern);
    return String(text.match(codePattern));
  }

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    listMails,
    waitForMail,
    readSignInCode,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

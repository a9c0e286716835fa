import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from './MailMessage';

const MESSAGE_TIMEOUT_MS = 45_000;

interface MailServerOptions {
  /** 0 selects a free port. */
  port: number;
  onMessage?: (message: MailMessage) => void;
}

interface MailServer {
  port: number;
  /** Removes and returns the oldest unread message to `recipient`, waiting for one if necessary. */
  waitForMessage: (recipient: string) => Promise<MailMessage>;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory and delivers none. */
export async function startMailServer({
  port,
  onMessage,
}: MailServerOptions): Promise<MailServer> {
  const unreadMessages: MailMessage[] = [];
  const events = new EventEmitter();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text };
          unreadMessages.push(message);
          onMessage?.(message);
        }
        events.emit('message');
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  async function waitForMessage(recipient: string): Promise<MailMessage> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const findIndex = () =>
      unreadMessages.findIndex(({ to }) => to === recipient);
    while (findIndex() === -1) {
      await once(events, 'message', { signal });
    }
    return unreadMessages.splice(findIndex(), 1)[0];
  }

  return {
    port: (listener.address() as AddressInfo).port,
    waitForMessage,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

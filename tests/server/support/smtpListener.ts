import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface Mailbox {
  /** After reading a mail, `reject` answers 550 and `stall` never answers. */
  mode: 'accept' | 'reject' | 'stall';
  /** Every transmitted mail, accepted or not. */
  attempts: Email[];
  acceptedMails: Email[];
}

export interface SmtpListener extends Mailbox {
  url: string;
  stop(): Promise<void>;
  /** Listens on the same port again after `stop`. */
  restart(): Promise<void>;
}

/** Rejects if the client disconnects before the end of the mail. */
async function receiveMail(mailbox: Mailbox, stream: Readable): Promise<void> {
  const mail = await PostalMime.parse(await buffer(stream));
  mailbox.attempts.push(mail);
  if (mailbox.mode === 'stall') return new Promise(() => {});
  if (mailbox.mode === 'reject') throw Object.assign(new Error('Rejected'), { responseCode: 550 });
  mailbox.acceptedMails.push(mail);
}

async function listenOnLoopback(mailbox: Mailbox, port: number): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, callback) => void receiveMail(mailbox, stream).then(() => callback(), callback),
  });
  // A killed client resets its connection, which the listener reports as an error event.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

export async function startSmtpListener(): Promise<SmtpListener> {
  const mailbox: Mailbox = { mode: 'accept', attempts: [], acceptedMails: [] };
  let server = await listenOnLoopback(mailbox, 0);
  const { port } = server.server.address() as AddressInfo;

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    async restart() {
      server = await listenOnLoopback(mailbox, port);
    },
  });
}

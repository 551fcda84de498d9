import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {createCodeInbox} from './codeInbox';

export interface SmtpSinkOptions {
  /** Defaults to any free port. */
  port?: number;
  onCode?: (email: string, code: string) => void;
}

export interface SmtpSink {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  waitForCode(email: string): Promise<string>;
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that delivers nothing and collects sign-in codes. */
export async function startSmtpSink({
  port = 0,
  onCode,
}: SmtpSinkOptions = {}): Promise<SmtpSink> {
  const inbox = createCodeInbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The API server keeps pooled connections open, and `close` would wait for them.
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(message => {
        const code = message.text?.match(/\b\d{6}\b/)?.[0];
        if (code !== undefined) {
          for (const {address} of session.envelope.rcptTo) {
            inbox.addCode(address, code);
            onCode?.(address, code);
          }
        }
        callback();
      }, callback);
    },
  });
  // Without a listener, a client's connection reset would end the process.
  smtpServer.on('error', () => {});

  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    waitForCode: inbox.waitForCode,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}

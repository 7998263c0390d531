import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST, PORTS } from '../settings';

const MAX_MESSAGE_COUNT = 1000;

/** Receives mail over SMTP and push messages over HTTP, keeps both in memory and lists them over HTTP. */
export async function startInboxServer(): Promise<void> {
  const messagesByPath = new Map<string, unknown[]>();
  function addMessage(path: string, message: unknown): void {
    messagesByPath.set(path, [message, ...(messagesByPath.get(path) ?? [])].slice(0, MAX_MESSAGE_COUNT));
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', replyTo }) => {
        for (const { address } of session.envelope.rcptTo)
          addMessage('/mail', { to: address, replyTo: replyTo?.text, subject, text });
        callback();
      }, callback);
    },
  }).listen(PORTS.smtp, HOST);

  const httpServer = createServer((request, response) => {
    const path = request.url ?? '/';
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Content-Type', 'application/json');
    if (request.method !== 'POST') return void response.end(JSON.stringify(messagesByPath.get(path) ?? []));
    json(request).then(
      (message) => {
        addMessage(path, message);
        response.writeHead(204).end();
      },
      () => response.writeHead(400).end(),
    );
  }).listen(PORTS.devServer, HOST);

  await Promise.all([once(smtpServer, 'listening'), once(httpServer, 'listening')]);
}

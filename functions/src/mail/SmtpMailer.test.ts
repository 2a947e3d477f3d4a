import {once} from 'node:events';
import {createServer, type AddressInfo, type Server} from 'node:net';
import {createInterface} from 'node:readline';

import {noop} from 'es-toolkit';

import {SmtpMailer} from './SmtpMailer';

const MAIL = {to: 'maya@northwind.example', subject: 'Join Northwind', text: 'Hello Maya'};

let server: Server;
let receivedLines: string[];

/** Starts a minimal SMTP server that answers RCPT with recipientReply. */
async function createMailer(recipientReply = '250 OK'): Promise<SmtpMailer> {
  receivedLines = [];
  server = createServer(socket => {
    const replies: Record<string, string> = {RCPT: recipientReply, DATA: '354 Continue'};
    let isInData = false;
    socket.write('220 Ready\r\n');
    createInterface(socket)
      .on('error', noop)
      .on('line', line => {
        receivedLines.push(line);
        if (!isInData || line === '.') {
          isInData = line === 'DATA';
          socket.write(`${replies[line.slice(0, 4)] ?? '250 OK'}\r\n`);
        }
      });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return new SmtpMailer({url, from: 'no-reply@dialtide.example'}, {warn: noop, error: noop});
}

afterEach(() => server.close());

it('delivers the mail from the configured sender', async () => {
  const mailer = await createMailer();

  await mailer.sendMail(MAIL);

  expect(receivedLines).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<no-reply@dialtide.example>',
      'RCPT TO:<maya@northwind.example>',
      'Subject: Join Northwind',
      'Hello Maya',
    ]),
  );
});

it('keeps a line break in the subject from starting a header', async () => {
  const mailer = await createMailer();

  await mailer.sendMail({...MAIL, subject: 'Join\r\nBcc: tom@contoso.example'});

  expect(receivedLines).toContain('Subject: Join Bcc: tom@contoso.example');
});

it('reports a refused recipient as mailUnavailable', async () => {
  const mailer = await createMailer('550 No such user');

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({code: 'mailUnavailable'});
});

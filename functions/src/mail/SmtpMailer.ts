import {createTransport, type Transporter} from 'nodemailer';

import {CommandError, SECOND_MS} from '@domain';

import type {Mail, Mailer} from './Mailer';
import type {Logger} from '../server';

/** Below the app's sign-in timeout, so that the app shows the cause of a failure. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpOptions {
  /** For example smtps://user:password@smtp.example.com:465. */
  url: string;
  from: string;
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    {url, from}: SmtpOptions,
    private readonly logger: Logger,
  ) {
    this.transporter = createTransport(
      {url, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS},
      {from},
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail(mail);
    } catch (error) {
      this.logger.error('SMTP delivery failed', error);
      throw new CommandError('mailUnavailable', 'The SMTP server did not accept the mail');
    }
  }
}

/** Plain text only, so user-supplied names need no escaping. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with the CommandError mailUnavailable if the mail server does not accept mail. */
  sendMail(mail: Mail): Promise<void>;
}

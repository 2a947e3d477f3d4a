import {sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {EpochMs} from '@domain';
import type {Mail, Mailer} from '@functions/mail/Mailer';

export interface SentMail extends Mail {
  id: string;
  sentAt: EpochMs;
}

/** Stores mail in Firestore, where every emulator worker, the console and tests can read it. */
export class FakeMailer implements Mailer {
  private readonly collection;

  constructor(firestore: Firestore) {
    this.collection = firestore.collection('devMail');
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.collection.add(mail);
  }

  /** Returns the mail to one address, or all mail without one, newest first. */
  async listMail(to?: string): Promise<SentMail[]> {
    const {docs} = await (to ? this.collection.where('to', '==', to) : this.collection).get();
    const mails = docs.map(snapshot => ({
      ...(snapshot.data() as Mail),
      id: snapshot.id,
      sentAt: snapshot.createTime.toMillis(),
    }));
    return sortBy(mails, ['sentAt']).reverse();
  }
}

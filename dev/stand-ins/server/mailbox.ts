// A Mail port that keeps messages in memory.

import type {
  Mail,
  MailMessage,
} from '../../../packages/server/src/ports/mail';

export class Mailbox implements Mail {
  readonly messages: MailMessage[] = [];

  async sendMessage(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }

  findLatestCode(email: string): string | undefined {
    return this.messages
      .findLast(message => message.to === email)
      ?.text.match(/\d{6}/)?.[0];
  }
}

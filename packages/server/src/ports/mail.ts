// Outgoing email. Production loads an implementation from MAIL_MODULE.

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mail {
  /** Rejects when the message was not accepted for delivery. */
  sendMessage(message: MailMessage): Promise<void>;
}

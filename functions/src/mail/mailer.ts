export interface MailContent {
  subject: string;
  /** Plain text. Mail has no HTML part, so users' text cannot become markup. */
  text: string;
}

export interface Mail extends MailContent {
  to: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

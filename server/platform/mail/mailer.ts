export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  /** Plain text only, so that users' text can never become markup. */
  text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMailSender(smtpUrl: string, fromAddress: string): MailSender {
  return {
    async sendMail(mail) {
      const url = new URL(smtpUrl);
      for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
        url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
      await createTransport(url.href).sendMail({ ...mail, from: fromAddress });
    },
  };
}

import { SECOND_MS } from '@focus/domain';

import type { Config } from '../config.ts';

export interface Mail {
  /** Shown beside the server's own address. */
  senderName?: string;
  to: string;
  cc?: string[];
  bcc?: string[];
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Throws unless the mail server takes the mail for at least one recipient. */
  send(mail: Mail): Promise<{ rejected: string[] }>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  return {
    async send({ senderName = 'Focus Timer Invoicing', ...mail }) {
      // Loaded on first use, to keep an idle server small. Each mail has its own connection.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: config.SMTP_URL,
        connectionTimeout: 8 * SECOND_MS,
        greetingTimeout: 8 * SECOND_MS,
        socketTimeout: 60 * SECOND_MS,
      });

      const from = { name: asPlainHeader(senderName), address: config.MAIL_FROM };
      const subject = asPlainHeader(mail.subject);
      const { rejected } = await transport.sendMail({ ...mail, from, subject });
      return { rejected };
    },
  };
}

/** Mail apps decode whatever reads as `=?charset?B?…?=`, and nodemailer passes that on as it is. */
function asPlainHeader(text: string): string {
  return text.replaceAll('=?', '= ?');
}

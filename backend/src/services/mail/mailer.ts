import { SECOND } from '@nightlife/core';
import nodemailer from 'nodemailer';

/** Mail is plain text, so that nothing a person wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const pooled = new URL(url);
  const options = { pool: true, connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND };
  for (const [name, value] of Object.entries(options)) {
    if (!pooled.searchParams.has(name)) pooled.searchParams.set(name, String(value));
  }
  const transport = nodemailer.createTransport(pooled.href, { from });

  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}

import { createTransport } from "nodemailer";

import { decryptText, encryptText } from "../cryptography";
import type { Database } from "../database/create-database";
import type { Settings } from "../settings";
import { type BackgroundTask, enqueueTask } from "../tasks/background-task";

const SMTP_TIMEOUT_MS = 15_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export const sendMailTask: BackgroundTask<{ encryptedMessage: string }> = {
  name: "send_mail",
  async run({ settings }, { encryptedMessage }) {
    const message: MailMessage = JSON.parse(decryptText(settings.APP_SECRET, encryptedMessage));
    await sendMail(settings, message);
  },
};

/** Queued messages are encrypted, because they hold one-time codes and links. */
export async function queueMail(
  database: Database,
  settings: Settings,
  message: MailMessage,
): Promise<void> {
  const encryptedMessage = encryptText(settings.APP_SECRET, JSON.stringify(message));
  await enqueueTask(database, sendMailTask, { encryptedMessage });
}

/** For background tasks only, so that no request waits for the mail server or fails with it. */
export async function sendMail(settings: Settings, message: MailMessage): Promise<void> {
  const isLoopback = LOOPBACK_HOST.test(new URL(settings.SMTP_URL).hostname);
  const transport = createTransport({
    url: settings.SMTP_URL,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...message, from: settings.MAIL_FROM });
}

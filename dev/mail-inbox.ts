import { EventEmitter, once } from "node:events";

import { MailDev } from "maildev";

import { findFreePort } from "./find-free-port";

const MAIL_TIMEOUT_MS = 30_000;

export interface ReceivedMail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface MailInbox {
  readonly smtpUrl: string;
  readonly webUrl: string;
  readonly onMessage: (listener: (message: ReceivedMail) => void) => void;
  /** Resolves with the next message to `address`. Call it before the request that sends one. */
  readonly waitForMessage: (address: string) => Promise<ReceivedMail>;
  readonly stop: () => Promise<void>;
}

export async function startMailInbox(mailDirectory: string): Promise<MailInbox> {
  const smtpPort = await findFreePort(1025);
  const webPort = await findFreePort(1080);
  const mailDev = new MailDev({
    ip: "127.0.0.1",
    smtp: smtpPort,
    webIp: "127.0.0.1",
    web: webPort,
    mailDirectory,
    silent: true,
  });
  const { smtp } = await mailDev.start();

  function onMessage(listener: (message: ReceivedMail) => void): void {
    smtp.on("new", ({ to, subject, text = "" }) => {
      listener({ to: to[0]?.address ?? "", subject, text });
    });
  }

  const messagesByAddress = new EventEmitter();
  onMessage((message) => messagesByAddress.emit(message.to, message));

  async function waitForMessage(address: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    const [message] = await once(messagesByAddress, address, { signal });
    return message;
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    webUrl: `http://127.0.0.1:${webPort}`,
    onMessage,
    waitForMessage,
    stop: () => mailDev.stop(),
  };
}

import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { findCode } from "@ridgeboard/dev/mail-content";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const MAIL_TIMEOUT_MS = 30_000;

/** A real SMTP server on the loopback interface that keeps what it receives. */
export async function startTestInbox(port = 0) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        messages.push({ to: address, subject, text, html });
      }
      callback();
    },
  });
  // A server under test that is killed resets its SMTP connection.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");

  /** Waits for the oldest message to `address` and removes it from `messages`. */
  async function takeMessage(address) {
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const index = messages.findIndex((message) => message.to === address);
      if (index !== -1) return messages.splice(index, 1)[0];
      await setTimeout(10);
    }
    throw new Error(`No message to ${address} arrived within ${MAIL_TIMEOUT_MS} ms`);
  }

  async function takeCode(address) {
    const { text } = await takeMessage(address);
    return findCode(text);
  }

  return {
    port: smtpServer.server.address().port,
    messages,
    takeMessage,
    takeCode,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

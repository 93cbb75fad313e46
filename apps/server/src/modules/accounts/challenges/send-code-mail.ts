import { sql } from "kysely";

import { decryptText } from "../../../platform/cryptography";
import { sendMail } from "../../../platform/mail/mail-queue";
import type { BackgroundTask } from "../../../platform/tasks/background-task";
import { buildCodeMail, buildNoticeMail } from "../account-mails";
import { findAccountByEmail } from "../account-queries";
import { matchesCode } from "./codes";

/** Chooses the mail, if any, for the address. A retry drops a code that no longer works. */
export const sendCodeMailTask: BackgroundTask<{ challengeId: string; encryptedCode: string }> = {
  name: "send_code_mail",
  async run({ database, settings }, { challengeId, encryptedCode }) {
    const code = decryptText(settings.APP_SECRET, encryptedCode);
    const challenge = await database
      .selectFrom("challenges")
      .selectAll()
      .where("id", "=", challengeId)
      .where("expiresAt", ">", sql<string>`now()`)
      .executeTakeFirst();
    if (!challenge || !matchesCode(settings.APP_SECRET, challenge, code)) return;

    const { email, purpose, registration } = challenge;
    const account = await findAccountByEmail(database, email);
    if (registration && account) {
      await sendMail(settings, buildNoticeMail(account, "accountExists", settings.PUBLIC_URL));
      return;
    }
    const recipient = registration ? { email, locale: registration.user.locale } : account;
    if (recipient) await sendMail(settings, buildCodeMail(recipient, purpose, code));
  },
};

import { CODE_LIFETIME_SECONDS, type CodePurpose } from "@ridgeboard/domain/accounts/code-rules";
import { getTranslator } from "@ridgeboard/locales/create-i18n";

import type { MailMessage } from "../../platform/mail/mail-queue";
import { renderMail } from "../../platform/mail/render-mail";
import type { Account } from "./account-queries";

const NOTICE_ACTION_PATHS = { accountExists: "/sign-in", passwordChanged: "/forgot-password" };

type Recipient = Pick<Account, "email" | "locale">;

/** Contains no text from the request, since anyone can have it sent to any address. */
export function buildCodeMail(
  { email, locale }: Recipient,
  purpose: CodePurpose,
  code: string,
): MailMessage {
  const t = getTranslator(locale);
  return renderMail({
    to: email,
    locale,
    subject: t(`mail.codes.${purpose}.subject`),
    heading: t(`mail.codes.${purpose}.heading`),
    paragraphs: [t(`mail.codes.${purpose}.body`)],
    code,
    notes: [
      t("mail.codeExpiry", { minutes: CODE_LIFETIME_SECONDS / 60 }),
      t(`mail.codes.${purpose}.warning`),
    ],
  });
}

/** Tells the recipient what happened to their account, with a link to the next step. */
export function buildNoticeMail(
  { email, locale }: Recipient,
  notice: keyof typeof NOTICE_ACTION_PATHS,
  publicUrl: string,
): MailMessage {
  const t = getTranslator(locale);
  return renderMail({
    to: email,
    locale,
    subject: t(`mail.${notice}.subject`),
    heading: t(`mail.${notice}.heading`),
    paragraphs: [t(`mail.${notice}.body`), t(`mail.${notice}.warning`)],
    action: { label: t(`mail.${notice}.action`), url: publicUrl + NOTICE_ACTION_PATHS[notice] },
  });
}

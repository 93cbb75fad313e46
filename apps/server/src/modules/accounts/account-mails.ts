import { CODE_LIFETIME_SECONDS, type CodePurpose } from "@ridgeboard/domain/accounts/code-rules";
import { getTranslator } from "@ridgeboard/locales/create-i18n";

import type { MailMessage } from "../../platform/mail/mail-queue";
import { renderMail } from "../../platform/mail/render-mail";
import type { Account } from "./account-queries";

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

export function buildAccountExistsMail(
  { email, locale }: Recipient,
  publicUrl: string,
): MailMessage {
  const t = getTranslator(locale);
  return renderMail({
    to: email,
    locale,
    subject: t("mail.accountExists.subject"),
    heading: t("mail.accountExists.heading"),
    paragraphs: [t("mail.accountExists.body")],
    action: { label: t("mail.accountExists.action"), url: `${publicUrl}/sign-in` },
    notes: [t("mail.accountExists.warning")],
  });
}

export function buildPasswordChangedMail(
  { email, locale }: Recipient,
  publicUrl: string,
): MailMessage {
  const t = getTranslator(locale);
  return renderMail({
    to: email,
    locale,
    subject: t("mail.passwordChanged.subject"),
    heading: t("mail.passwordChanged.heading"),
    paragraphs: [t("mail.passwordChanged.body"), t("mail.passwordChanged.warning")],
    action: { label: t("mail.passwordChanged.action"), url: `${publicUrl}/forgot-password` },
  });
}

import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { getRoleName } from "@ridgeboard/locales/role-name";

import type { MailMessage } from "../../../platform/mail/mail-queue";
import { renderMail } from "../../../platform/mail/render-mail";
import type { InvitationRow } from "./invitation-queries";

export function renderInvitationMail(
  { email, companyName, inviterName, role }: InvitationRow,
  url: string,
  locale: Locale,
): MailMessage {
  const t = getTranslator(locale);
  const roleName = getRoleName(t, role);
  return renderMail({
    to: email,
    locale,
    subject: t("people.mail.subject", { companyName }),
    heading: t("people.accept.heading", { companyName }),
    paragraphs: [t("people.accept.summary", { inviterName, roleName }), t("people.mail.about")],
    action: { label: t("people.accept.submit"), url },
    notes: [t("people.mail.expiry")],
  });
}

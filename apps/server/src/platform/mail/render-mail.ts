import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { getTextDirection } from "@ridgeboard/locales/text-direction";

import type { MailMessage } from "./mail-queue";

/**
 * Mail clients drop style sheets, so every style is inline. Each hex colour contains a letter, so
 * that a one-time code is the only run of six digits in the message.
 */
const STYLES = {
  page: "margin:0;padding:24px 16px;background:#F3F3F3",
  column:
    "max-width:480px;margin:0 auto;color:#1E1E1E;font:16px/1.55 'Segoe UI',Tahoma,Arial,sans-serif",
  brand: "margin:0 0 16px;color:#2C5AAE;font-size:20px;font-weight:700",
  card: "padding:24px 24px 8px;background:#FFFFFF;border-top:4px solid #3C6EC8;border-radius:16px",
  heading: "margin:0 0 16px;font-size:22px;line-height:1.3",
  paragraph: "margin:0 0 16px",
  code: "margin:0 0 16px;padding:16px;background:#F3F3F3;border-radius:8px;text-align:center;letter-spacing:6px;font:700 30px Menlo,Consolas,monospace",
  action:
    "display:inline-block;padding:12px 24px;background:#3C6EC8;border-radius:12px;color:#FFFFFF;font-weight:600;text-decoration:none",
  note: "margin:0 0 16px;color:#5F5F5F;font-size:14px",
  footer: "margin:16px 0 0;color:#5F5F5F;font-size:12px",
};

/** All values are plain text, already translated into `locale`. */
export interface MailContent {
  readonly to: string;
  readonly locale: Locale;
  readonly subject: string;
  readonly heading: string;
  readonly paragraphs: readonly string[];
  readonly code?: string;
  readonly action?: { readonly label: string; readonly url: string };
  /** Small print below the code or action. */
  readonly notes?: readonly string[];
}

export function renderMail(content: MailContent): MailMessage {
  const { to, subject } = content;
  return { to, subject, text: renderText(content), html: renderHtml(content) };
}

/** A code or URL has its own line, so that mail clients detect it and copy nothing else. */
function renderText(content: MailContent): string {
  const { locale, heading, paragraphs, code, action, notes = [] } = content;
  const actionText = action && `${action.label}:\n${action.url}`;
  const footer = getTranslator(locale)("mail.footer");
  return [heading, ...paragraphs, code, actionText, ...notes, footer].filter(Boolean).join("\n\n");
}

function renderHtml(content: MailContent): string {
  const { locale, subject, heading, paragraphs, code, action, notes = [] } = content;
  const t = getTranslator(locale);
  const direction = getTextDirection(locale);
  const cardElements = [
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((paragraph) => renderParagraph(paragraph, STYLES.paragraph)),
    code && `<p dir="ltr" style="${STYLES.code}">${escapeHtml(code)}</p>`,
    action &&
      `<p style="${STYLES.paragraph}"><a href="${escapeHtml(action.url)}" style="${STYLES.action}">${escapeHtml(action.label)}</a></p>`,
    ...notes.map((note) => renderParagraph(note, STYLES.note)),
  ];
  return `<!doctype html>
<html lang="${locale}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.page}">
<div dir="${direction}" style="${STYLES.column}">
${renderParagraph(t("common.appName"), STYLES.brand)}
<div style="${STYLES.card}">
${cardElements.filter(Boolean).join("\n")}
</div>
${renderParagraph(t("mail.footer"), STYLES.footer)}
</div>
</body>
</html>`;
}

function renderParagraph(text: string, style: string): string {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

function escapeHtml(text: string): string {
  return text
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replaceAll('"', "&quot;");
}

import { findCode, findInvitationLink } from "./mail-content";
import type { ReceivedMail } from "./mail-inbox";
import { SAMPLE_PASSWORD, TEST_LOGINS } from "./sample/seed-people";

interface DevAddresses {
  readonly appPort: number;
  readonly apiUrl: string;
  readonly inboxUrl: string;
}

export function printSummary({ appPort, apiUrl, inboxUrl }: DevAddresses): void {
  const loginLines = TEST_LOGINS.map(({ email }) => `    ${email}`);
  console.log(`
Ridgeboard is starting. Ctrl-C stops everything.

  App         http://localhost:${appPort}
  Mail inbox  ${inboxUrl}
  API         ${apiUrl}/api/openapi.json
  Phone       Join this computer's network and scan Expo's QR code with Expo Go.
              Photos and PDFs need PUBLIC_URL=http://<this computer's address>:${appPort}

  Test logins, with the password ${SAMPLE_PASSWORD}. Codes appear here and in the inbox.
${loginLines.join("\n")}
`);
}

export function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`Mail to ${to}: ${subject}  ${findCode(text) ?? findInvitationLink(text) ?? ""}`);
}

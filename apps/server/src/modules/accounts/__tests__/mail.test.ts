import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import {
  buildRegistration,
  callSignedOut,
  requestSignInCode,
  verifyCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { startTestInbox } from "@ridgeboard/test/support/test-inbox";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";

const WAIT_OPTIONS = { timeout: 20_000 };

async function readRows(server, table) {
  const { rows } = await sql`select * from ${sql.raw(table)}`.execute(server.database);
  return rows;
}

async function readQueuedCodeMail(server) {
  const tasks = await readRows(server, "graphile_worker._private_jobs");
  return tasks.filter(({ payload }) => payload.challengeId);
}

function waitUntilQueueIsEmpty(server) {
  return vi.waitUntil(async () => (await readQueuedCodeMail(server)).length === 0, WAIT_OPTIONS);
}

describe("with the mail server up", () => {
  const server = setUpTestServer();

  test("mails an Arabic reader in Arabic, with the code in ASCII digits", async () => {
    const user = await createTestUser(server, { locale: "ar" });

    await callSignedOut(server, signInRoutes.signIn, user);

    const { subject, text, html } = await server.inbox.takeMessage(user.email);
    const [code] = /^\d{6}$/m.exec(text);
    expect(subject).toContain("رمز تسجيل الدخول");
    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain(`>${code}<`);
  });

  test("mails a registration code in the language of the request", async () => {
    const registration = buildRegistration({ locale: "ar" });

    await callSignedOut(server, signInRoutes.register, registration);

    expect((await server.inbox.takeMessage(registration.email)).subject).toContain("أكّد بريدك");
  });

  test("mails no reset code to an address without an account", async () => {
    await callSignedOut(server, passwordRoutes.requestPasswordReset, {
      email: "nobody@roofing.test",
    });

    await waitUntilQueueIsEmpty(server);

    expect(server.inbox.messages).toEqual([]);
  });

  test("stores no password, code or token in the clear", async () => {
    const user = await createTestUser(server);
    const { code } = await requestSignInCode(server, user);

    for (const table of ["users", "challenges", "sessions", "refresh_tokens", "access_tokens"]) {
      const storedValues = (await readRows(server, table)).flatMap(Object.values).map(String);
      for (const secret of [user.password, code, user.accessToken, user.refreshToken]) {
        expect(storedValues).not.toContain(secret);
      }
    }
  });
});

describe("with the mail server down", () => {
  const server = setUpTestServer();

  beforeAll(() => server.inbox.stop());

  async function requestUndeliveredCode() {
    const user = await createTestUser(server);
    const { challengeId } = await callSignedOut(server, signInRoutes.signIn, user);
    const failedTask = await vi.waitUntil(
      async () => (await readQueuedCodeMail(server)).find(({ lastError }) => lastError),
      WAIT_OPTIONS,
    );
    return { email: user.email, challengeId, failedTask };
  }

  /** Restarts the mail server, skips the backoff delay and waits for the retries. */
  async function restoreMailServer() {
    const inbox = await startTestInbox(server.inbox.port);
    onTestFinished(() => inbox.stop());
    await sql`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
    `.execute(server.database);
    await waitUntilQueueIsEmpty(server);
    return inbox;
  }

  test("delivers a working code once the mail server is back", async () => {
    const { email, challengeId } = await requestUndeliveredCode();

    const inbox = await restoreMailServer();

    const code = await inbox.takeCode(email);
    expect(await verifyCode(server, { challengeId, code })).toHaveProperty("accessToken");
  });

  test("keeps the queued code encrypted", async () => {
    const { email, failedTask } = await requestUndeliveredCode();

    const inbox = await restoreMailServer();

    expect(JSON.stringify(failedTask.payload)).not.toContain(await inbox.takeCode(email));
  });

  test("delivers only the latest code of a challenge", async () => {
    const { challengeId } = await requestUndeliveredCode();
    await callSignedOut(server, signInRoutes.resendCode, { challengeId });

    const inbox = await restoreMailServer();

    expect(inbox.messages).toHaveLength(1);
  });
});

import { randomUUID } from "node:crypto";

import { CODE_LIFETIME_SECONDS, type CodePurpose } from "@ridgeboard/domain/accounts/code-rules";

import { encryptText } from "../../../platform/cryptography";
import type { DatabaseTransaction } from "../../../platform/database/create-database";
import { consumeRateLimit } from "../../../platform/rate-limit";
import type { Services } from "../../../platform/services";
import type { Settings } from "../../../platform/settings";
import { enqueueTask } from "../../../platform/tasks/background-task";
import { getFutureInstant } from "../lifetimes";
import { getCodeMailLimit } from "../rate-limits";
import type { PendingRegistration } from "../tables";
import { generateCode, hashCode } from "./codes";
import { sendCodeMailTask } from "./send-code-mail";

interface NewChallenge {
  readonly purpose: CodePurpose;
  readonly email: string;
  readonly registration?: PendingRegistration | null;
}

/** Never looks the address up, so neither the response nor its timing reveals an account. */
export async function issueChallenge(
  { database, settings }: Services,
  challenge: NewChallenge,
): Promise<{ challengeId: string }> {
  const id = randomUUID();
  await database
    .transaction()
    .execute((transaction) => issueCode(transaction, settings, { id, ...challenge }));
  return { challengeId: id };
}

/** Stores `challenge` with a new code, which replaces any earlier one, and queues its mail. */
export async function issueCode(
  transaction: DatabaseTransaction,
  settings: Settings,
  challenge: NewChallenge & { readonly id: string },
): Promise<void> {
  await consumeRateLimit(transaction, getCodeMailLimit(challenge.purpose), challenge.email);
  const code = generateCode(challenge.purpose);
  const codeColumns = {
    codeHash: hashCode(settings.APP_SECRET, challenge, code),
    failureCount: 0,
    expiresAt: getFutureInstant(CODE_LIFETIME_SECONDS),
  };
  await transaction
    .insertInto("challenges")
    .values({ ...challenge, ...codeColumns })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(codeColumns))
    .execute();
  await enqueueTask(transaction, sendCodeMailTask, {
    challengeId: challenge.id,
    encryptedCode: encryptText(settings.APP_SECRET, code),
  });
}

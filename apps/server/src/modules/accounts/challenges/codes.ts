import { randomInt, timingSafeEqual } from "node:crypto";

import { CODE_LENGTHS, type CodePurpose } from "@ridgeboard/domain/accounts/code-rules";
import type { Selectable } from "kysely";

import { computeKeyedHash } from "../../../platform/cryptography";
import type { AccountsTables } from "../tables";

export type Challenge = Selectable<AccountsTables["challenges"]>;

export function generateCode(purpose: CodePurpose): string {
  const length = CODE_LENGTHS[purpose];
  return String(randomInt(10 ** length)).padStart(length, "0");
}

export function hashCode(
  appSecret: string,
  { id, purpose }: Pick<Challenge, "id" | "purpose">,
  code: string,
): Buffer {
  return computeKeyedHash(appSecret, `${purpose}_code`, `${id}:${code}`);
}

export function matchesCode(appSecret: string, challenge: Challenge, code: string): boolean {
  return timingSafeEqual(challenge.codeHash, hashCode(appSecret, challenge, code));
}

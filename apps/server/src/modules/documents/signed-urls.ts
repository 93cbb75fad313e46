import { timingSafeEqual } from "node:crypto";

import type { ParsedRouteInput } from "@ridgeboard/domain/api/route";
import { buildRequestPath } from "@ridgeboard/domain/api/send-request";
import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { computeHash, computeKeyedHash } from "../../platform/cryptography";
import type { Settings } from "../../platform/settings";

const URL_LIFETIME_SECONDS = 5 * 60;

type FileRequest = ParsedRouteInput<typeof documentRoutes.downloadFile>;

/** The system's PDF viewer and image views send no token, so the URL is the credential. */
export function signFileUrl(settings: Settings, params: FileRequest["params"]): string {
  const expires = String(Math.floor(Date.now() / 1000) + URL_LIFETIME_SECONDS);
  const query = { expires, signature: computeSignature(settings, params, expires) };
  return settings.PUBLIC_URL + buildRequestPath(documentRoutes.downloadFile, { params, query });
}

export function verifyFileUrl(settings: Settings, { params, query }: FileRequest): void {
  const expectedSignature = computeSignature(settings, params, query.expires);
  // Hashing gives both sides the equal length that timingSafeEqual requires.
  const isAuthentic = timingSafeEqual(computeHash(query.signature), computeHash(expectedSignature));
  const isExpired = Number(query.expires) * 1000 < Date.now();
  if (!isAuthentic || isExpired) throw new ApiError("invalid_file_url");
}

function computeSignature(
  settings: Settings,
  { id, variant }: FileRequest["params"],
  expires: string,
): string {
  const message = `${id}:${variant}:${expires}`;
  return computeKeyedHash(settings.APP_SECRET, "file-url", message).toString("base64url");
}

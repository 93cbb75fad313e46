import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from "node:crypto";

const CIPHER = "aes-256-gcm";
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** 256 random bits, safe to put in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For random tokens and request fingerprints. A guessable value needs `computeKeyedHash`. */
export function computeHash(value: string | Buffer): Buffer {
  return createHash("sha256").update(value).digest();
}

export function computeKeyedHash(appSecret: string, purpose: string, value: string): Buffer {
  return createHmac("sha256", deriveKey(appSecret, purpose)).update(value).digest();
}

export function encryptText(appSecret: string, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, deriveKey(appSecret, "encryption"), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext, "utf8"), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString("base64");
}

export function decryptText(appSecret: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, "base64");
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(CIPHER, deriveKey(appSecret, "encryption"), iv);
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString("utf8");
}

function deriveKey(appSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", appSecret, "ridgeboard", purpose, 32));
}

import { randomUUID } from "node:crypto";

import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";

import { createTestClient } from "./test-client";

export function callSignedOut(server, route, body, options = {}) {
  return createTestClient(server).call(route, { body }, options);
}

export function buildRegistration(fields = {}) {
  return {
    companyName: "Cedar Peak Roofing",
    displayName: "Nora Aziz",
    email: `owner-${randomUUID().slice(0, 8)}@roofing.test`,
    password: `${randomUUID()}1`,
    currency: "USD",
    timeZone: "America/Denver",
    ...fields,
  };
}

/** Calls a route that mails a code, and returns `{ challengeId, code }`. */
export async function requestCode(server, route, body) {
  const { challengeId } = await callSignedOut(server, route, body);
  return { challengeId, code: await server.inbox.takeCode(body.email) };
}

export function requestSignInCode(server, { email, password }) {
  return requestCode(server, signInRoutes.signIn, { email, password });
}

export function requestResetCode(server, { email }) {
  return requestCode(server, passwordRoutes.requestPasswordReset, { email });
}

export function verifyCode(server, body) {
  return callSignedOut(server, signInRoutes.verifyCode, body);
}

/** Signs in with the password and the mailed code, and returns the tokens. */
export async function signInWithCode(server, user, deviceName) {
  return verifyCode(server, { ...(await requestSignInCode(server, user)), deviceName });
}

export function getWrongCode(code) {
  return (code.startsWith("0") ? "1" : "0") + code.slice(1);
}

export async function isAccessTokenValid(server, { accessToken }) {
  const response = await createTestClient(server, { accessToken }).fetch(profileRoutes.getProfile);
  return response.ok;
}

import { z } from "zod";

import { PUBLIC_ACCESS } from "../api/access";
import { createOptionalTextField, emailField, idField } from "../api/request-fields";
import { idValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { companyNameField, currencyField, timeZoneField } from "../people/company-fields";
import { codeField, currentPasswordField, passwordField } from "./account-fields";
import { localeSchema } from "./preferences";
import { displayNameField } from "./profile-routes";
import { tokensSchema } from "./token-routes";

export const challengeSchema = z.object({ challengeId: idValue });

export const signInRoutes = {
  getSignInOptions: defineRoute({
    method: "GET",
    path: "/auth/options",
    summary: "Tell whether this server accepts new companies",
    access: PUBLIC_ACCESS,
    topics: [],
    response: z.object({ isSignUpAllowed: z.boolean() }),
  }),
  register: defineRoute({
    method: "POST",
    path: "/auth/register",
    summary: "Mail a code whose verification creates an account and its company",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({
      companyName: companyNameField,
      displayName: displayNameField,
      email: emailField,
      password: passwordField,
      currency: currencyField,
      timeZone: timeZoneField,
      locale: localeSchema.default("en"),
    }),
    response: challengeSchema,
  }),
  signIn: defineRoute({
    method: "POST",
    path: "/auth/login",
    summary: "Check a password and mail a six-digit code",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ email: emailField, password: currentPasswordField }),
    response: challengeSchema,
  }),
  verifyCode: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a sign-in or registration code for tokens",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({
      challengeId: idField,
      code: codeField,
      deviceName: createOptionalTextField(200).optional(),
    }),
    response: tokensSchema,
  }),
  resendCode: defineRoute({
    method: "POST",
    path: "/auth/resend",
    summary: "Replace a challenge's code and mail the new one",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ challengeId: idField }),
    response: challengeSchema,
  }),
};

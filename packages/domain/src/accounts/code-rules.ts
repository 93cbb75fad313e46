export type CodePurpose = "sign_in" | "registration" | "password_reset";

export const CODE_LENGTHS: Readonly<Record<CodePurpose, number>> = {
  sign_in: 6,
  registration: 6,
  password_reset: 8,
};

export const CODE_LIFETIME_SECONDS = 10 * 60;
export const MAX_CODE_ATTEMPTS = 5;

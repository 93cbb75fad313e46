export const mail = {
  footer: "Ridgeboard keeps a roofing company's jobs, materials and equipment in one place.",
  codeExpiry:
    "The code works once and expires in {{minutes, integer}} minutes. Don't share it with anyone.",
  codes: {
    sign_in: {
      subject: "Your Ridgeboard sign-in code",
      heading: "Your sign-in code",
      body: "Enter this code in Ridgeboard to finish signing in.",
      warning: "If this wasn't you, someone knows your password. Change it now.",
    },
    registration: {
      subject: "Confirm your email for Ridgeboard",
      heading: "Confirm your email",
      body: "Enter this code in Ridgeboard to create your company.",
      warning: "If this wasn't you, ignore this email. Nothing has been created.",
    },
    password_reset: {
      subject: "Your Ridgeboard password reset code",
      heading: "Reset your password",
      body: "Enter this code in Ridgeboard, then choose a new password.",
      warning: "If this wasn't you, ignore this email. Your password stays the same.",
    },
  },
  accountExists: {
    subject: "You already have a Ridgeboard account",
    heading: "You already have an account",
    body: "Someone tried to create a company with this email. To add a company, sign in and add it from your list of companies.",
    action: "Sign in",
    warning: "If this wasn't you, ignore this email. Your account hasn't changed.",
  },
  passwordChanged: {
    subject: "Your Ridgeboard password was changed",
    heading: "Your password was changed",
    body: "Your account has a new password, and your other devices have been signed out. If this was you, there is nothing more to do.",
    warning: "If this wasn't you, reset your password now and tell your admin.",
    action: "Reset password",
  },
};

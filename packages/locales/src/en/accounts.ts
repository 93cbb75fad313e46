export const accounts = {
  errors: {
    weak_password: "Use at least 8 characters, including a digit.",
    wrong_password: "That isn't your current password.",
    incomplete_code: "Enter every digit of the code in the email.",
    invalid_credentials: "The email or password is wrong.",
    wrong_code: "That code is wrong. Check the latest email and try again.",
    code_expired: "This code has expired. Send a new code to continue.",
    challenge_expired: "This took too long. Go back and start again.",
    web_link_expired: "This link has expired or was already used.",
    sign_up_closed: "New companies can't be created here. Ask your admin for an invitation.",
    account_exists: "This email already has an account. Sign in, then add the company.",
    code_locked: "This code is locked after too many wrong tries. Send a new code to continue.",
    account_locked: "Locked after too many wrong tries. Try again in {{minutes, integer}} min.",
  },
};

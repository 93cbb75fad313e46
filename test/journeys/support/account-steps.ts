/** Submits the open sign-in screen. */
export async function submitCredentials(page, { email, password }) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** The code screen submits by itself once the code is complete. */
export async function enterMailedCode(page, server, email) {
  await page.getByLabel("6-digit code").fill(await server.inbox.takeCode(email));
}

export async function completeSignIn(page, server, user) {
  await submitCredentials(page, user);
  await enterMailedCode(page, server, user.email);
}

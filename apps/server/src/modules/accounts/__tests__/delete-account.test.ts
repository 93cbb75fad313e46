import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import {
  buildRegistration,
  isAccessTokenValid,
  requestCode,
  signInWithCode,
  verifyCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestCompany, createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

function deleteAccount(user, currentPassword = user.password) {
  return user.call(passwordRoutes.deleteAccount, { body: { currentPassword } });
}

test("removes the login and its sessions", async () => {
  const user = await createTestUser(server);

  await deleteAccount(user);

  expect(await isAccessTokenValid(server, user)).toBe(false);
  await expect(signInWithCode(server, user)).rejects.toMatchObject({ code: "invalid_credentials" });
});

test("keeps the name and erases the email address", async () => {
  const company = await createTestCompany(server);
  const worker = await company.addMember("worker");

  await deleteAccount(worker);

  const row = await server.database
    .selectFrom("users")
    .selectAll()
    .where("id", "=", worker.id)
    .executeTakeFirst();
  expect(row.displayName).toBe(worker.displayName);
  expect(JSON.stringify(row)).not.toContain(worker.email);
});

test("lets the address register again", async () => {
  const { admin } = await createTestCompany(server);
  await deleteAccount(admin);

  const registration = buildRegistration({ email: admin.email });
  const challenge = await requestCode(server, signInRoutes.register, registration);

  expect(await verifyCode(server, challenge)).toHaveProperty("accessToken");
});

test("requires the current password", async () => {
  const user = await createTestUser(server);

  await expect(deleteAccount(user, "wrong password 1")).rejects.toMatchObject({
    fields: { currentPassword: { code: "wrong_password" } },
  });
});

test("refuses the last admin of a company that has other members", async () => {
  const company = await createTestCompany(server);
  await company.addMember("worker");

  await expect(deleteAccount(company.admin)).rejects.toMatchObject({ code: "last_admin" });

  expect(await isAccessTokenValid(server, company.admin)).toBe(true);
});

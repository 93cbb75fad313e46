import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import {
  generateEmail,
  sendInvitation,
  takeInvitationToken,
  updateMember,
} from "@ridgeboard/test/support/people-fixtures";
import { createTestClient } from "@ridgeboard/test/support/test-client";
import { createTestCompany, createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";

import { getAccount } from "../../accounts/account-queries";

const NEW_ACCOUNT = { displayName: "Yusuf Karim", password: "ridge vent 42" };
const INVALID_INVITATION = { status: 404, code: "invitation_invalid" };

const server = setUpTestServer();
let company;
let roleId;

beforeEach(async () => {
  company = await createTestCompany(server);
  roleId = await company.getRoleId("worker");
});

function inviteWorker(fields = {}) {
  return sendInvitation(server, company.admin, { roleId, ...fields });
}

function acceptInvitation(token, fields = NEW_ACCOUNT) {
  return createTestClient(server).call(invitationRoutes.acceptInvitation, {
    body: { token, ...fields },
  });
}

function backdateInvitation(id, interval) {
  return sql`update invitations set expires_at = expires_at - ${interval}::interval where id = ${id}`.execute(
    server.database,
  );
}

test("accepting creates a signed-in account with the invited role", async () => {
  const { token, email } = await inviteWorker();

  const { tokens } = await acceptInvitation(token);

  expect(await createTestClient(server, tokens).call(profileRoutes.getProfile)).toMatchObject({
    user: { email, displayName: NEW_ACCOUNT.displayName },
    companies: [{ id: company.id, role: { kind: "worker" } }],
  });
});

test("an existing account has no membership until it accepts", async () => {
  const user = await createTestUser(server);
  const { token } = await inviteWorker({ email: user.email });
  expect(await user.call(profileRoutes.getProfile)).toMatchObject({ companies: [] });

  await acceptInvitation(token, {});

  expect(await user.call(profileRoutes.getProfile)).toMatchObject({
    companies: [{ id: company.id }],
  });
});

test("accepting neither alters nor signs in an existing account", async () => {
  const user = await createTestUser(server);
  const account = await getAccount(server.database, user.id);
  const { token } = await inviteWorker({ email: user.email });

  expect(await acceptInvitation(token)).toEqual({ companyId: company.id });
  expect(await getAccount(server.database, user.id)).toEqual(account);
});

test("a missing password is a field error that leaves the link usable", async () => {
  const { token } = await inviteWorker();

  await expect(acceptInvitation(token, { displayName: "Yusuf" })).rejects.toMatchObject({
    fields: { password: { code: "required" } },
  });
  expect(await acceptInvitation(token)).toMatchObject({ companyId: company.id });
});

test("a link works once, also for concurrent requests", async () => {
  const { token } = await inviteWorker();

  const results = await Promise.allSettled([acceptInvitation(token), acceptInvitation(token)]);

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: INVALID_INVITATION },
  ]);
});

test("a revoked link is refused", async () => {
  const { id, token } = await inviteWorker();

  await company.admin.call(invitationRoutes.revokeInvitation, { params: { id } });

  await expect(acceptInvitation(token)).rejects.toMatchObject(INVALID_INVITATION);
});

test("a link works until 7 days have passed", async () => {
  const { id, token } = await inviteWorker();
  await backdateInvitation(id, "6 days 23 hours");

  expect(await acceptInvitation(token)).toMatchObject({ companyId: company.id });
});

test("a link expires after 7 days", async () => {
  const { id, token } = await inviteWorker();
  await backdateInvitation(id, "7 days");

  await expect(acceptInvitation(token)).rejects.toMatchObject(INVALID_INVITATION);
  expect(await company.admin.call(invitationRoutes.listInvitations)).toMatchObject({
    items: [{ id, expired: true }],
  });
});

test("resending replaces the earlier link", async () => {
  const { id, email, token } = await inviteWorker();

  await company.admin.call(invitationRoutes.resendInvitation, { params: { id } });

  await expect(acceptInvitation(token)).rejects.toMatchObject(INVALID_INVITATION);
  expect(await acceptInvitation(await takeInvitationToken(server, email))).toMatchObject({
    companyId: company.id,
  });
});

test("an address is matched without its case and outer spaces", async () => {
  const { id, email } = await inviteWorker();

  expect(await inviteWorker({ email: ` ${email.toUpperCase()} ` })).toMatchObject({ id, email });
});

test("inviting an active member is a field error", async () => {
  await expect(inviteWorker({ email: company.admin.email })).rejects.toMatchObject({
    status: 409,
    fields: { email: { code: "already_member" } },
  });
});

test("an invitation cannot reactivate a deactivated member", async () => {
  const worker = await company.addMember("worker");
  await updateMember(company.admin, worker.id, { active: false });

  await expect(inviteWorker({ email: worker.email })).rejects.toMatchObject({
    code: "member_deactivated",
  });
});

test("the response does not reveal whether the address has an account", async () => {
  const user = await createTestUser(server);

  const knownInvitation = await inviteWorker({ email: user.email });
  const unknownInvitation = await inviteWorker();

  const { id, email, expiresAt, token } = unknownInvitation;
  expect({ ...knownInvitation, id, email, expiresAt, token }).toEqual(unknownInvitation);
});

test("deactivating the sender revokes their invitations", async () => {
  const sender = await company.addMember("admin");
  const { token } = await sendInvitation(server, sender, { roleId: sender.roleId });

  await updateMember(company.admin, sender.id, { active: false });

  await expect(acceptInvitation(token)).rejects.toMatchObject(INVALID_INVITATION);
});

test("the sixth mail to one address within an hour is refused", async () => {
  const body = { email: generateEmail(), roleId };
  const createInvitation = () => company.admin.call(invitationRoutes.createInvitation, { body });
  await Promise.all(Array.from({ length: 5 }, createInvitation));

  await expect(createInvitation()).rejects.toMatchObject({ status: 429 });
});

test("the mail is in the language of the reader's account", async () => {
  const { email } = await createTestUser(server, { locale: "ar" });

  await company.admin.call(invitationRoutes.createInvitation, { body: { email, roleId } });

  expect((await server.inbox.takeMessage(email)).subject).toContain("دعوة للانضمام");
});

test("the preview names the company, the sender and the role", async () => {
  const { token, email } = await inviteWorker();

  const preview = await createTestClient(server).call(invitationRoutes.previewInvitation, {
    body: { token },
  });

  expect(preview).toEqual({
    email,
    companyName: company.name,
    inviterName: company.admin.displayName,
    role: { name: "Worker", kind: "worker" },
    hasAccount: false,
  });
});

import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { createTestCompany, createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

test("lists each active company with the caller's role in it", async () => {
  const { admin } = await createTestCompany(server, { name: "Apex" });
  const secondCompany = await createTestCompany(server, { name: "Zenith" });
  await secondCompany.addMember("worker", admin);

  const { companies } = await admin.call(profileRoutes.getProfile);

  expect(companies).toMatchObject([
    { name: "Apex", role: { kind: "admin" }, createdAt: expect.stringMatching(/Z$/) },
    { name: "Zenith", role: { kind: "worker" } },
  ]);
});

test("leaves out a company in which the caller is deactivated", async () => {
  const company = await createTestCompany(server);
  const worker = await company.addMember("worker");
  await server.database
    .updateTable("memberships")
    .set({ active: false })
    .where("userId", "=", worker.id)
    .execute();

  expect((await worker.call(profileRoutes.getProfile)).companies).toEqual([]);
});

test("changes only the fields that the request names", async () => {
  const user = await createTestUser(server, { displayName: "Sam Carter" });
  await user.call(profileRoutes.updateProfile, { body: { locale: "ar" } });

  const profile = await user.call(profileRoutes.updateProfile, { body: { theme: "dark" } });

  expect(profile.user).toMatchObject({ displayName: "Sam Carter", locale: "ar", theme: "dark" });
});

test("the user has the ids of their companies and roles", async () => {
  const company = await createTestCompany(server);
  const worker = await company.addMember("worker");

  const { user } = await worker.call(profileRoutes.getProfile);

  expect(user).toMatchObject({
    active: true,
    companyIds: [company.id],
    roleByCompany: { [company.id]: worker.roleId },
  });
});

test("a company's admin does not see a member's other companies", async () => {
  const { admin: user } = await createTestCompany(server);
  const company = await createTestCompany(server);
  const { id, roleId } = await company.addMember("worker", user);

  const member = await company.admin.call(memberRoutes.getMember, { params: { id } });

  expect(member.companyIds).toEqual([company.id]);
  expect(member.roleByCompany).toEqual({ [company.id]: roleId });
});

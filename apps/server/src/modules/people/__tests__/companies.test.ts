import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { sendInvitation } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany, createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { describe, expect, test } from "vitest";

import { runTransaction } from "../../../platform/database/run-transaction";
import { assertTimeZoneSupported } from "../assert-time-zone-supported";
import { leaveCompanies } from "../leave-companies";

const NEW_COMPANY = { name: "Najd Roofing", currency: "SAR", timeZone: "Asia/Riyadh" };

const server = setUpTestServer();

test("a user adds a company and becomes its admin", async () => {
  const user = await createTestUser(server);

  const company = await user.call(companyRoutes.createCompany, { body: NEW_COMPANY });

  expect(company).toMatchObject({ ...NEW_COMPANY, role: { kind: "admin" } });
  expect((await user.call(profileRoutes.getProfile)).companies).toEqual([company]);
});

test("an update keeps the settings that it does not send", async () => {
  const { admin, name, timeZone } = await createTestCompany(server);

  await admin.call(companyRoutes.updateCompany, { body: { currency: "eur" } });

  expect((await admin.call(profileRoutes.getProfile)).companies).toMatchObject([
    { name, timeZone, currency: "EUR" },
  ]);
});

test.each(["+03:00", "IST", "UTC+3", "Asia/Atlantis"])(
  "the time zone %s is refused",
  async (timeZone) => {
    const { admin } = await createTestCompany(server);

    await expect(
      admin.call(companyRoutes.updateCompany, { body: { timeZone } }),
    ).rejects.toMatchObject({ fields: { timeZone: { code: "invalid_time_zone" } } });
  },
);

test("a time zone that PostgreSQL lacks is a field error", async () => {
  await expect(assertTimeZoneSupported(server.database, "Asia/Atlantis")).rejects.toMatchObject({
    fields: { timeZone: { code: "invalid_time_zone" } },
  });
});

describe("leaveCompanies", () => {
  function leaveAsMember(member) {
    return runTransaction(server.services, (context) => leaveCompanies(context, member.id));
  }

  test("refuses the last admin of a company with other members", async () => {
    const company = await createTestCompany(server);
    await company.addMember("worker");

    await expect(leaveAsMember(company.admin)).rejects.toMatchObject({
      code: "last_admin",
      values: { companyName: company.name },
    });
  });

  test("revokes the invitations of a company that closes", async () => {
    const { admin, getRoleId } = await createTestCompany(server);
    const { token } = await sendInvitation(server, admin, { roleId: await getRoleId("worker") });

    await leaveAsMember(admin);

    await expect(
      admin.call(invitationRoutes.previewInvitation, { body: { token } }),
    ).rejects.toMatchObject({ code: "invitation_invalid" });
  });
});

describe("with sign-up closed", () => {
  const closedServer = setUpTestServer({ ALLOW_SIGN_UP: "false" });

  test("adding a company is refused", async () => {
    const user = await createTestUser(closedServer);

    await expect(
      user.call(companyRoutes.createCompany, { body: NEW_COMPANY }),
    ).rejects.toMatchObject({ code: "sign_up_closed" });
  });
});

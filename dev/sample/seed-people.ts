import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import type { BuiltInRoleKind } from "@ridgeboard/domain/permissions/permissions";

import { findCode, findInvitationLink } from "../mail-content";
import {
  createCaller,
  getItemAt,
  type SampleMember,
  type SampleServer,
  type SampleTeam,
} from "./sample-context";

interface SamplePerson {
  readonly displayName: string;
  readonly email: string;
  readonly roleKind: BuiltInRoleKind;
}

export const SAMPLE_PASSWORD = "shingles-2027";

const COMPANY = { companyName: "Summit Peak Roofing", currency: "USD", timeZone: "America/Denver" };

const ADMIN = createPerson("Dana Whitfield", "admin", "admin");
const MANAGER = createPerson("Marcus Bell", "warehouse", "warehouse_manager");
const INSPECTOR = createPerson("Priya Nair", "inspector", "qc");
const SECOND_INSPECTOR = createPerson("Tomás Herrera", "tomas", "qc");
const WORKERS = [
  createPerson("Omar Haddad", "worker", "worker"),
  createPerson("Luis Ortega", "luis", "worker"),
  createPerson("Jake Sullivan", "jake", "worker"),
  createPerson("Aisha Rahman", "aisha", "worker"),
  createPerson("يوسف المصري", "yousef", "worker"),
  createPerson("Ben Kowalski", "ben", "worker"),
  createPerson("Andre Mitchell", "andre", "worker"),
  createPerson("Rosa Delgado", "rosa", "worker"),
];

export const TEST_LOGINS = [ADMIN, MANAGER, INSPECTOR, getItemAt(WORKERS, 0)];

export async function seedPeople(server: SampleServer): Promise<SampleTeam> {
  const callPublicRoute = createCaller(server.serverUrl);
  const admin = await completeSignIn(server, ADMIN, () =>
    callPublicRoute(signInRoutes.register, {
      body: { ...COMPANY, ...ADMIN, password: SAMPLE_PASSWORD },
    }),
  );
  const roles = await admin.call(roleRoutes.listRoles, { query: {} });

  async function addMember(person: SamplePerson): Promise<SampleMember> {
    const { email, displayName, roleKind } = person;
    const roleId = roles.items.find((role) => role.kind === roleKind)?.id ?? "";
    const [invitationMail] = await Promise.all([
      server.waitForMessage(email),
      admin.call(invitationRoutes.createInvitation, { body: { email, roleId } }),
    ]);
    const token = findInvitationLink(invitationMail.text)?.split("/").at(-1) ?? "";
    await callPublicRoute(invitationRoutes.acceptInvitation, {
      body: { token, displayName, password: SAMPLE_PASSWORD },
    });
    return completeSignIn(server, person, () =>
      callPublicRoute(signInRoutes.signIn, { body: { email, password: SAMPLE_PASSWORD } }),
    );
  }

  await addMember(SECOND_INSPECTOR);
  return {
    timeZone: COMPANY.timeZone,
    admin,
    manager: await addMember(MANAGER),
    inspector: await addMember(INSPECTOR),
    workers: await Promise.all(WORKERS.map(addMember)),
  };
}

async function completeSignIn(
  { serverUrl, waitForMessage }: SampleServer,
  { email, displayName }: SamplePerson,
  requestCode: () => Promise<{ challengeId: string }>,
): Promise<SampleMember> {
  const [codeMail, { challengeId }] = await Promise.all([waitForMessage(email), requestCode()]);
  const { accessToken } = await createCaller(serverUrl)(signInRoutes.verifyCode, {
    body: { challengeId, code: findCode(codeMail.text) ?? "" },
  });
  const profile = await createCaller(serverUrl, { accessToken })(profileRoutes.getProfile, {});
  const companyId = getItemAt(profile.companies, 0).id;
  return {
    id: profile.user.id,
    displayName,
    call: createCaller(serverUrl, { accessToken, companyId }),
  };
}

function createPerson(
  displayName: string,
  mailbox: string,
  roleKind: BuiltInRoleKind,
): SamplePerson {
  return { displayName, email: `${mailbox}@summitpeak.test`, roleKind };
}

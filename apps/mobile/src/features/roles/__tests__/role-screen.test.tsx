import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { updateRole } from "@ridgeboard/test/support/people-fixtures";
import { fireEvent, screen, within } from "@testing-library/react-native";

let server;
let company;
let roleId;

beforeEach(() => {
  server = createFakeServer();
  company = createFakeCompany(server);
  roleId = company.getRoleId("worker");
});

async function findCheckbox(moduleName, actionName) {
  const rows = await screen.findAllByLabelText(moduleName);
  return within(rows[0]).getByRole("checkbox", { name: actionName });
}

test("saving keeps a change that another admin made meanwhile", async () => {
  await renderApp(server, { member: company.admin, url: `/settings/roles/${roleId}` });
  fireEvent.press(await findCheckbox("Inventory", "Edit"));
  await updateRole(company.addMember("admin"), roleId, {
    permissions: { equipment: { view: false } },
  });

  fireEvent.press(screen.getByRole("button", { name: "Save permissions" }));
  await screen.findByText(/Permissions saved/);

  expect(await company.admin.call(roleRoutes.getRole, { params: { id: roleId } })).toMatchObject({
    permissions: { inventory: { edit: true }, equipment: { view: false } },
  });
});

test("a delegate sees the grid read-only", async () => {
  await renderApp(server, {
    member: company.addMember(["users.edit"]),
    url: `/settings/roles/${roleId}`,
  });

  expect(await findCheckbox("Inventory", "Edit")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Save permissions" })).toBeNull();
});

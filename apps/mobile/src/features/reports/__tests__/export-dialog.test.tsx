import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const route = exportRoutes["jobs.xlsx"];
let server;

beforeEach(async () => {
  server = createFakeServer();
  const member = createFakeCompany(server).addMember(["jobs.view", "reports.view"]);
  await renderApp(server, { member, url: "/jobs" });
  fireEvent.press(await screen.findByRole("button", { name: "More actions" }));
  fireEvent.press(await screen.findByText("Save as an Excel or CSV file"));
  await screen.findByText("File type");
});

test("an export is written to disk and offered in the share sheet", async () => {
  server.network.interceptNextRequest(route, () => new Response("workbook bytes"));

  pressExport();

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(await new File(uri).text()).toBe("workbook bytes");
  expect(mimeType).toBe(route.responseContentType);
});

test("an export past the XLSX row limit points to CSV", async () => {
  const body = JSON.stringify({ code: "export_too_large", values: { max: 50_000 } });
  server.network.interceptNextRequest(route, () => new Response(body, { status: 422 }));

  pressExport();

  expect(await screen.findByText(/up to 50,000 rows.*Choose CSV/)).toBeOnTheScreen();
});

test("a stalled download offers Retry", async () => {
  server.network.interceptNextRequest(route, () => new Promise(() => {}));

  pressExport();
  await advanceTime(61_000);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

/** The menu's entry has the same name, and comes before the dialog's button. */
function pressExport() {
  fireEvent.press(screen.getAllByRole("button", { name: "Export" }).at(-1));
}

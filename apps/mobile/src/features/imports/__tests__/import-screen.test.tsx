import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { MAX_IMPORT_BYTES } from "@ridgeboard/domain/imports/import-rules";
import { importReportSchema } from "@ridgeboard/domain/imports/import-schemas";
import { routeUploadsTo, writePickedFile } from "@ridgeboard/test/app/fake-uploads";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { publishImportProgress } from "@ridgeboard/test/fake/fake-notifications";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const ROUTE = importRoutes.importMaterials;
const CSV_TEXT = "Name,SKU,Unit,Price\nFelt,F-1,roll,45";
const ROW_COUNT = 4000;
let server, admin;

beforeEach(async () => {
  server = createFakeServer();
  routeUploadsTo(server);
  ({ admin } = createFakeCompany(server));
  await renderApp(server, { member: admin, url: "/inventory/import" });
});

test("the picked file is uploaded from its uri for a preview", async () => {
  await chooseFile(CSV_TEXT);

  const [{ url, formData }] = server.network.getRequests(ROUTE);
  expect(url.searchParams.get("preview")).toBe("true");
  expect(await formData.get("file").text()).toBe(CSV_TEXT);
});

test("a cancelled picker uploads nothing", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await pressButton("Choose file");

  expect(server.network.getRequests(ROUTE)).toEqual([]);
});

test("a file past the size limit is refused without an upload", async () => {
  await chooseFile(new Uint8Array(MAX_IMPORT_BYTES + 1));

  expect(await screen.findByText(/10 MB/)).toBeOnTheScreen();
  expect(server.network.getRequests(ROUTE)).toEqual([]);
});

describe("while the import is applied", () => {
  let sendReply, idempotencyKey;

  beforeEach(async () => {
    await chooseFile(CSV_TEXT);
    server.network.interceptNextRequest(
      ROUTE,
      () => new Promise((resolve) => (sendReply = resolve)),
    );
    await pressButton("Import 4,000 items");
    idempotencyKey = server.network.getRequests(ROUTE)[1].headers.get("Idempotency-Key");
  });

  async function publishHalfProgress(key) {
    const progress = { idempotencyKey: key, writtenRowCount: 2000, totalRowCount: ROW_COUNT };
    publishImportProgress(server, admin, progress);
    await advanceTime(0);
  }

  test("the bar shows the rows written", async () => {
    await publishHalfProgress(idempotencyKey);

    const bar = screen.getByRole("progressbar", { name: "Saving rows: 2,000 of 4,000" });
    expect(bar).toHaveAccessibilityValue({ now: 65 });
  });

  test("the progress of another import is ignored", async () => {
    await publishHalfProgress("another-key");

    expect(screen.queryByText(/Saving rows/)).toBeNull();
  });

  test("the reply finishes it without any progress event", async () => {
    sendReply(createReportResponse({ isApplied: true }));

    expect(await screen.findByText("Import finished")).toBeOnTheScreen();
  });
});

async function chooseFile(content) {
  const asset = { uri: writePickedFile("prices.csv", content), name: "prices.csv" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  server.network.interceptNextRequest(ROUTE, () => createReportResponse({ isApplied: false }));
  await pressButton("Choose file");
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
}

/** The fake server parses no files, so each test supplies the report. */
function createReportResponse({ isApplied }) {
  const report = importReportSchema.parse({
    isApplied,
    createdCount: ROW_COUNT,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
    errorCount: 0,
    created: [],
    updated: [],
    skipped: [],
    errors: [],
    layout: { sheets: [], sheet: null, isHeaderRecognized: true, columns: [] },
  });
  return Response.json(report);
}

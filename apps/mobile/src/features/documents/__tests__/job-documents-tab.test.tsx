import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { MAX_DOCUMENT_BYTES } from "@ridgeboard/domain/documents/document-rules";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { routeUploadsTo, writePickedFile } from "@ridgeboard/test/app/fake-uploads";
import { advanceTime, pressButton, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
const uploadDirectory = new Directory(Paths.document, "uploads");
const resizeImage = jest.fn();
let server, worker, url;

beforeEach(async () => {
  server = createFakeServer();
  routeUploadsTo(server);
  const staffedJob = await createStaffedJob(createFakeCompany(server), { status: "in_progress" });
  worker = staffedJob.worker;
  url = `/jobs/${staffedJob.job.id}?tab=documents`;

  if (uploadDirectory.exists) uploadDirectory.delete();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [createHeicAsset("roof.heic")] });
  ImageManipulator.manipulate.mockReturnValue({
    resize: resizeImage,
    release() {},
    renderAsync: async () => ({
      width: 3024,
      height: 4032,
      release() {},
      saveAsync: async () => ({ uri: writePickedFile("shrunk.jpg", JPEG_BYTES) }),
    }),
  });
});

describe("pickers", () => {
  beforeEach(() => renderApp(server, { member: worker, url }));

  test("a HEIC photo uploads as a shrunk JPEG, tagged by the job's status", async () => {
    await pressButton("Take photo");

    await screen.findByRole("button", { name: "roof.jpg" });
    expect(resizeImage).toHaveBeenCalledWith({ height: 2048 });
    expect(server.database.select("documents")).toMatchObject([
      { mime: "image/jpeg", tag: "during" },
    ]);
  });

  test("several library photos upload with the chosen tag", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: ["north.heic", "south.heic"].map(createHeicAsset),
    });

    fireEvent.press(await screen.findByRole("radio", { name: "After" }));
    await pressButton("Choose photos");

    await screen.findByRole("button", { name: "south.jpg" });
    expect(server.database.select("documents")).toMatchObject([{ tag: "after" }, { tag: "after" }]);
  });

  test("a denied camera permission offers the phone's settings", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

    await pressButton("Take photo");
    await pressButton("Open settings");

    expect(launchCameraAsync).not.toHaveBeenCalled();
    expect(openSettings).toHaveBeenCalled();
  });

  test("a JPEG that the phone fails to shrink uploads as it is", async () => {
    const uri = writePickedFile("eaves.jpg", JPEG_BYTES);
    launchCameraAsync.mockResolvedValue({
      assets: [{ uri, fileName: "eaves.jpg", mimeType: "image/jpeg" }],
    });
    ImageManipulator.manipulate.mockReturnValue({
      release() {},
      renderAsync: () => Promise.reject(new Error("Out of memory")),
    });

    await pressButton("Take photo");

    expect(await screen.findByRole("button", { name: "eaves.jpg" })).toBeOnTheScreen();
  });

  test("a photo that the server cannot read stays on the phone", async () => {
    server.network.interceptNextRequest(documentRoutes.uploadDocument, () =>
      Response.json(new ApiError("unreadable_image"), { status: 415 }),
    );
    await pressButton("Take photo");

    await pressButton(/^Retry .*roof/);

    expect(await screen.findByRole("button", { name: "roof.jpg" })).toBeOnTheScreen();
  });

  test("a cancelled picker adds nothing", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await pressButton("Attach file");

    expect(await screen.findByText("No photos or files yet")).toBeOnTheScreen();
  });

  test("a file over 20 MB is refused without a request", async () => {
    pickPdf(new Uint8Array(MAX_DOCUMENT_BYTES + 1));

    await pressButton("Attach file");

    expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
    expect(getUploadRequests()).toEqual([]);
  });

  test("a PDF opens in the system viewer with a new URL each time", async () => {
    pickPdf("%PDF-1.7");
    await pressButton("Attach file");

    await pressButton(/^plan\.pdf/);
    await pressButton(/^plan\.pdf/);

    await waitFor(() => expect(new Set(openBrowserAsync.mock.calls.flat()).size).toBe(2));
  });
});

describe("an upload whose reply was lost", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(server, { member: worker, url });
    server.network.dropNextReply(documentRoutes.uploadDocument);
    await pressButton("Take photo");
    await screen.findByText(/Not uploaded/);
  });

  test("survives a restart and is not resent without a tap", async () => {
    app.unmount();
    await renderApp(server, { url: "/dashboard" });
    await advanceTime(60_000);

    expect(await screen.findByText("1 file hasn't been uploaded.")).toBeOnTheScreen();
    expect(getUploadRequests()).toHaveLength(1);
  });

  test("becomes one document when retried after a restart", async () => {
    app.unmount();
    await renderApp(server, { url });

    await pressButton(/^Retry .*roof/);

    await waitFor(() => expect(uploadDirectory.list()).toHaveLength(0));
    expect(getUploadRequests()).toHaveLength(2);
    expect(server.database.select("documents")).toHaveLength(1);
  });

  test("is wiped by a sign-out", async () => {
    expect(uploadDirectory.list()).toHaveLength(1);

    await act(() => app.services.session.signOut());

    await waitFor(() => expect(uploadDirectory.list()).toHaveLength(0));
  });
});

test("a stalled upload times out and offers Retry", async () => {
  await renderApp(server, { member: worker, url });
  server.network.holdNextReply(documentRoutes.uploadDocument);
  await pressButton("Take photo");
  await screen.findByText(/^Uploading/);

  await advanceTime(60_000);

  expect(await screen.findByRole("button", { name: /^Retry .*roof/ })).toBeOnTheScreen();
});

test("a photo uploads although Android destroyed the app while the camera was open", async () => {
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  getPendingResultAsync.mockResolvedValue({ assets: [createHeicAsset("roof.heic")] });
  const app = await renderApp(server, { member: worker, url });
  await pressButton("Take photo");

  app.unmount();
  await renderApp(server);

  await waitFor(() =>
    expect(server.database.select("documents")).toMatchObject([
      { name: "roof.jpg", tag: "during" },
    ]),
  );
});

describe("a thumbnail that was on screen", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(server, { member: worker, url });
    await pressButton("Take photo");
    await screen.findByRole("button", { name: "roof.jpg" });
    await advanceTime(2_000);
  });

  test("shows after a cold start without a network", async () => {
    const { cacheKey } = screen.UNSAFE_getByProps({ cachePolicy: "memory-disk" }).props.source;
    jest.spyOn(Image, "getCachePathAsync").mockImplementation(async (key) => `/cache/${key}`);
    app.unmount();
    server.network.setOffline(true);

    await renderApp(server, { url });
    await screen.findByRole("button", { name: "roof.jpg" });

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(`file:///cache/${cacheKey}`);
  });

  test("is wiped by a sign-out", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");

    await act(() => app.services.session.signOut());

    expect(clearDiskCache).toHaveBeenCalled();
  });
});

function createHeicAsset(fileName) {
  return { uri: writePickedFile(fileName, "ftypheic"), fileName, mimeType: "image/heic" };
}

function pickPdf(content) {
  const asset = {
    uri: writePickedFile("plan.pdf", content),
    name: "plan.pdf",
    mimeType: "application/pdf",
  };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
}

function getUploadRequests() {
  return server.network.getRequests(documentRoutes.uploadDocument);
}

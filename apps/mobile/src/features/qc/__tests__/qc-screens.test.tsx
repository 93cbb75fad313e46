import { File } from "node:buffer";

import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { advanceTime, pressButton, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { sendJobToQc } from "@ridgeboard/test/support/job-fixtures";
import {
  CHECKLIST_TITLES,
  createFix,
  createJobToInspect,
  createRejectedJob,
  listPunchItems,
  listReviews,
  rejectJob,
} from "@ridgeboard/test/support/qc-fixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";

const [FLASHING, RIDGE_CAPS, SITE] = CHECKLIST_TITLES;
let server;

beforeEach(() => {
  server = createFakeServer();
});

async function failFirstItem() {
  const [firstChoice] = await screen.findAllByRole("radio", { name: "Fail" });
  fireEvent.press(firstChoice);
  await advanceTime(0);
}

async function submitRejection() {
  fireEvent.changeText(await screen.findByLabelText("Notes"), "See the punch list");
  await pressButton("Reject");
  await screen.findByText("Job sent back to the team");
}

describe("review", () => {
  async function openReview() {
    const setup = await createJobToInspect(createFakeCompany(server));
    const url = `/jobs/${setup.job.id}/review`;
    return { ...setup, url, app: await renderApp(server, { member: setup.inspector, url }) };
  }

  test("passing the rest keeps the items that are already marked", async () => {
    const { inspector, job } = await openReview();
    await failFirstItem();

    await pressButton("Pass the rest (2)");
    await submitRejection();

    const [{ results }] = await listReviews(inspector, job);
    expect(results.map(({ outcome }) => outcome)).toEqual(["fail", "pass", "pass"]);
  });

  test("passing the rest skips a previous failure", async () => {
    const { worker, inspector, job } = await createRejectedJob(createFakeCompany(server));
    await sendJobToQc(worker, job);
    await renderApp(server, { member: inspector, url: `/jobs/${job.id}/review` });

    await pressButton("Pass the rest (2)");
    await submitRejection();

    const [{ results }] = await listReviews(inspector, job);
    expect(results.map(({ title }) => title)).toEqual([RIDGE_CAPS, SITE]);
  });

  test("a half-finished review survives a restart", async () => {
    const { app, url } = await openReview();
    await failFirstItem();
    fireEvent.changeText(screen.getByLabelText("Finding"), "Gap at the chimney");
    await advanceTime(0);

    app.unmount();
    await renderApp(server, { url });

    expect(await screen.findByRole("radio", { name: "Fail", checked: true })).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Gap at the chimney")).toBeOnTheScreen();
  });

  test("a draft is dropped once another review has rejected the job", async () => {
    const { app, worker, inspector, job } = await openReview();
    await failFirstItem();

    await sendJobToQc(worker, await rejectJob(inspector, job, []));
    await act(() => app.services.invalidateTopics(["jobs"]));

    expect(await screen.findByText("0 of 3 marked")).toBeOnTheScreen();
  });

  describe("of a job that is edited meanwhile", () => {
    let storedJob;

    beforeEach(async () => {
      const { app, job } = await openReview();
      storedJob = server.database.find("jobs", { id: job.id });
      Object.assign(storedJob, { address: "9 Other Street", version: storedJob.version + 1 });
      await act(() => app.services.invalidateTopics(["jobs"]));
      await screen.findByText("This job changed; reload");
    });

    test("is refused", async () => {
      fireEvent.changeText(screen.getByLabelText("Notes"), "See the punch list");

      await pressButton("Reject");

      expect(server.network.getRequests(qcRoutes.createQcReview)).toHaveLength(1);
      expect(storedJob.status).toBe("qc");
    });

    test("is accepted after Reload", async () => {
      await pressButton("Reload");

      await submitRejection();

      expect(storedJob.status).toBe("in_progress");
    });
  });

  test("a marked item keeps its title when an admin renames it", async () => {
    const { app, inspector, job } = await openReview();
    await failFirstItem();

    server.database.find("checklistItems", { title: FLASHING }).title = "Valleys are lined";
    await act(() => app.services.invalidateTopics(["checklist"]));
    await submitRejection();

    expect(await listPunchItems(inspector, job)).toMatchObject([{ title: FLASHING }]);
  });

  test("a failed item blocks approval", async () => {
    await openReview();
    await failFirstItem();

    await pressButton("Approve");

    expect(await screen.findByText(/can't be approved/)).toBeOnTheScreen();
  });
});

describe("punch list", () => {
  test("Send to QC mentions the open items", async () => {
    const { worker } = await createRejectedJob(createFakeCompany(server));
    await renderApp(server, { member: worker, url: "/dashboard" });

    await pressButton("Send to QC");

    expect(await screen.findByText("1 punch list item isn't fixed")).toBeOnTheScreen();
  });

  test("open items come before fixed ones", async () => {
    const { inspector, worker, job, items } = await createJobToInspect(createFakeCompany(server));
    const failures = items.map(({ id }) => ({ itemId: id, outcome: "fail", note: "Redo" }));
    await rejectJob(inspector, job, failures);
    const [firstItem] = await listPunchItems(worker, job);
    const photo = await uploadFakePhoto(worker, job);
    await createFix(worker, job, firstItem, { photoIds: [photo.id] });

    await renderApp(server, { member: worker, url: `/jobs/${job.id}/punch-list` });

    const titles = await screen.findAllByText(new RegExp(CHECKLIST_TITLES.join("|")));
    expect(titles.map(({ props }) => props.children)).toEqual([RIDGE_CAPS, SITE, FLASHING]);
  });

  test("a fix needs a photo", async () => {
    const { worker, job } = await createRejectedJob(createFakeCompany(server));
    await renderApp(server, { member: worker, url: `/jobs/${job.id}/punch-list` });

    await pressButton("Mark as fixed");

    expect(await screen.findByText("Add a photo of the fix.")).toBeOnTheScreen();
  });

  test("a reopened item can be fixed again with the same note and photo", async () => {
    const { worker, job, punchItem } = await createRejectedJob(createFakeCompany(server));
    const photo = await uploadFakePhoto(worker, job);
    await createFix(worker, job, punchItem, { note: "Resealed", photoIds: [photo.id] });
    await renderApp(server, { member: worker, url: `/jobs/${job.id}/punch-list` });

    await pressButton("Reopen");
    await pressButton("Mark as fixed");

    await screen.findByRole("button", { name: "Reopen" });
    expect(await listPunchItems(worker, job)).toMatchObject([
      { fix: { note: "Resealed", photos: [{ id: photo.id }] } },
    ]);
  });
});

function uploadFakePhoto(member, job) {
  const formData = new Map([["file", new File([new Uint8Array([0xff, 0xd8, 0xff])], "fix.jpg")]]);
  return member.call(documentRoutes.uploadDocument, { params: { id: job.id } }, { formData });
}

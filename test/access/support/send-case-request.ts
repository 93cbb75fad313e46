import { createTestClient } from "../../support/test-client";
import { ROLE_BY_CALLER } from "./route-company";

/** Resolves with a caller and with an input that is valid for anyone who may call the route. */
export async function arrangeRequest(company, routeCase, callerName = routeCase.allowedCallers[0]) {
  const memberName = callerName === "signedOut" ? routeCase.allowedCallers[0] : callerName;
  const member = routeCase.needsNewCaller
    ? await company.addMember(ROLE_BY_CALLER[memberName])
    : company[memberName];
  const caller = callerName === "signedOut" ? createTestClient(company.server) : member;
  return { caller, input: await routeCase.arrangeInput(company, member) };
}

/** `input.file` is the file of a multipart route. Resolves with `{ status, code, text }`. */
export async function sendCaseRequest(caller, route, { file, ...input }, options = {}) {
  const formData = file && new FormData();
  formData?.append("file", file);
  return readResponse(await caller.fetch(route, input, { formData, ...options }));
}

async function readResponse(response) {
  const { status, headers, body } = response;
  if (headers.get("Content-Type")?.startsWith("text/event-stream")) {
    await body.cancel();
    return { status, text: "" };
  }
  const text = await response.text();
  return { status, code: response.ok ? undefined : JSON.parse(text).code, text };
}

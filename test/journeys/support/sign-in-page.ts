import { TOKEN_TRANSPORT_HEADER } from "@ridgeboard/domain/accounts/token-routes";
import { createSession } from "@ridgeboard/server/modules/accounts/sessions/create-session";

/** Opens `path` as `member`, without the sign-in screens. */
export async function signInPage(server, page, member, path) {
  const { refreshToken } = await createSession(server.database, member.id);
  // Leaves the app and drops what an earlier user of this page stored.
  await page.goto(`${server.url}/api/health`);
  await page.evaluate(() => localStorage.clear());
  await page.request.post(`${server.url}/api/auth/refresh`, {
    headers: { [TOKEN_TRANSPORT_HEADER]: "cookie" },
    data: { refreshToken },
    failOnStatusCode: true,
  });
  await page.goto(server.url + path);
}

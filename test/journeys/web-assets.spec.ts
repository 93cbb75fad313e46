import { expect, test } from "./support/fixtures";

const MAX_SIGN_IN_SCRIPT_BYTES = 1_000_000;

test("the scripts that sign-in needs are under 1 MB compressed", async ({ page }) => {
  const resources = await loadSignInResources(page);

  const scripts = resources.filter(({ name }) => name.endsWith(".js"));
  const totalBytes = scripts.reduce((sum, script) => sum + script.encodedBodySize, 0);

  expect(totalBytes).toBeGreaterThan(0);
  expect(totalBytes).toBeLessThan(MAX_SIGN_IN_SCRIPT_BYTES);
});

test("scripts, styles and fonts are precompressed and immutable", async ({ page, request }) => {
  const resources = await loadSignInResources(page);

  for (const extension of [".js", ".css", ".ttf"]) {
    const { name: url } = resources.find(({ name }) => name.endsWith(extension));
    for (const encoding of ["br", "gzip"]) {
      const response = await request.get(url, { headers: { "Accept-Encoding": encoding } });
      expect(response.headers()).toMatchObject({
        "content-encoding": encoding,
        "cache-control": "public, max-age=31536000, immutable",
      });
    }
  }
});

for (const path of ["/", "/settings/reports"]) {
  test(`the page at ${path} is never cached, and runs only its own scripts`, async ({
    request,
  }) => {
    const headers = (await request.get(path, { failOnStatusCode: true })).headers();

    expect(headers["cache-control"]).toBe("no-store");
    expect(headers["content-security-policy"]).toContain("default-src 'none'; script-src 'self';");
    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  });
}

async function loadSignInResources(page) {
  await page.goto("/sign-in");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  return page.evaluate(() =>
    performance.getEntriesByType("resource").map((entry) => entry.toJSON()),
  );
}

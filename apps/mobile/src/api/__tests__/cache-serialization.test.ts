import { MAX_CACHE_BYTES, serializeCache } from "../cache-serialization";

/** Later entries are more recent. */
function serializeData(entries) {
  const queries = entries.map((data, index) => ({
    queryKey: [index],
    state: { data, dataUpdatedAt: index },
  }));
  return serializeCache({ timestamp: 0, buster: "", clientState: { mutations: [], queries } });
}

function getStoredData(entries) {
  return JSON.parse(serializeData(entries)).clientState.queries.map((query) => query.state.data);
}

test("the newest queries that fit the byte limit are kept", () => {
  const entries = Array.from({ length: 10 }, (_, index) => ({ index, text: "ع".repeat(200_000) }));

  expect(getStoredData(entries).map(({ index }) => index)).toEqual([9, 8, 7]);
  expect(Buffer.byteLength(serializeData(entries))).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

test("one oversized query does not evict the others", () => {
  expect(getStoredData(["small", "x".repeat(MAX_CACHE_BYTES)])).toEqual(["small"]);
});

test("signed URLs are blanked", () => {
  const document = { name: "plan.pdf", url: "/files/1?token=a", thumbnailUrl: "/files/2?token=b" };

  expect(getStoredData([document])).toEqual([{ name: "plan.pdf", url: "", thumbnailUrl: "" }]);
});

test("signatures are not stored", () => {
  expect(getStoredData([{ id: "1", pngBase64: "iVBOR" }])).toEqual([]);
});

test("a long list keeps its first ten pages", () => {
  const pageParams = Array.from({ length: 30 }, (_, index) => index + 1);

  const [data] = getStoredData([{ pages: pageParams.map((page) => ({ page })), pageParams }]);

  expect([data.pages.at(-1), data.pageParams.at(-1)]).toEqual([{ page: 10 }, 10]);
});

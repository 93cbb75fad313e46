import { getSupportedTimeZone } from "../supported-time-zone";

afterEach(() => jest.restoreAllMocks());

test("a zone that the phone knows is kept", () => {
  expect(getSupportedTimeZone("Asia/Riyadh")).toBe("Asia/Riyadh");
});

test("a renamed zone gets its older name on a phone that lacks it", () => {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementationOnce(() => {
    throw new RangeError("Invalid timezone name!");
  });

  expect(getSupportedTimeZone("Europe/Kyiv")).toBe("Europe/Kiev");
});

test("any other unknown zone becomes the phone's own", () => {
  const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(getSupportedTimeZone("Asia/New_City")).toBe(deviceTimeZone);
});

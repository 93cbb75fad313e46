import { setStringAsync } from "expo-clipboard";

/** Copies the URL, because most desktop browsers have no share sheet. */
export async function shareLink(_title: string, url: string): Promise<"shared" | "copied"> {
  if (!(await setStringAsync(url))) throw new Error("The browser denied clipboard access");
  return "copied";
}

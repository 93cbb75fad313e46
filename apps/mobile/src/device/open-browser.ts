import { openBrowserAsync } from "expo-web-browser";

/**
 * Opens the URL that `fetchUrl` resolves to, unless that is null. Call it directly from a press
 * handler. Resolves to false when the browser refused to open.
 */
export async function openBrowser(fetchUrl: () => Promise<string | null>): Promise<boolean> {
  const url = await fetchUrl();
  if (url === null) return true;
  return openBrowserAsync(url).then(
    () => true,
    () => false,
  );
}

/** The tab opens before its URL is known, because pop-up blockers allow it only during a press. */
export async function openBrowser(fetchUrl: () => Promise<string | null>): Promise<boolean> {
  const tab = window.open("", "_blank");
  if (tab === null) return false;
  tab.opener = null;

  let url: string | null = null;
  try {
    url = await fetchUrl();
  } finally {
    if (url === null) tab.close();
    else tab.location.replace(url);
  }
  return true;
}

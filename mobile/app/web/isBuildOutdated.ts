const REQUEST_TIMEOUT_MS = 4000;

function listScriptUrls(page: Document): (string | null)[] {
  return [...page.querySelectorAll("script[src]")].map((script) => script.getAttribute("src"));
}

/** Whether the server serves a different build from this page's. False if the request fails. */
export async function isBuildOutdated(): Promise<boolean> {
  try {
    const response = await fetch("/app/", {
      cache: "no-store",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok || response.redirected) return false;
    const servedPage = new DOMParser().parseFromString(await response.text(), "text/html");
    const loadedUrls = listScriptUrls(document);
    return listScriptUrls(servedPage).some((url) => !loadedUrls.includes(url));
  } catch {
    return false;
  }
}

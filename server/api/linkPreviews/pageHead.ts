import escapeHtml from "escape-html";

import { PICTURE_SIZE } from "./types";

interface PageHead {
  title: string;
  description: string;
  type: "article" | "website";
  url: string;
  pictureUrl: string;
}

function formatMetaTags(keyAttribute: string, values: Record<string, string>): string[] {
  return Object.entries(values).map(
    ([key, content]) => `<meta ${keyAttribute}="${key}" content="${escapeHtml(content)}" />`,
  );
}

/** Replaces the title and the description in the app's `html`, and adds Open Graph tags. */
export function insertPageHead(
  html: string,
  { title, description, type, url, pictureUrl }: PageHead,
): string {
  const tags = [
    `<title>${escapeHtml(title)} · Chalkline</title>`,
    `<link rel="canonical" href="${escapeHtml(url)}" />`,
    ...formatMetaTags("name", { description, "twitter:card": "summary_large_image" }),
    ...formatMetaTags("property", {
      "og:site_name": "Chalkline",
      "og:type": type,
      "og:url": url,
      "og:title": title,
      "og:description": description,
      "og:image": pictureUrl,
      "og:image:type": "image/jpeg",
      "og:image:width": String(PICTURE_SIZE.width),
      "og:image:height": String(PICTURE_SIZE.height),
      "og:image:alt": title,
    }),
  ];
  // A replacement string, unlike a function, would expand "$&" in a title.
  return html
    .replace(/<meta name="description"[^>]*>/, "")
    .replace(/<title>.*?<\/title>/, () => tags.join("\n    "));
}

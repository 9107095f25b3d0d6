/** react-native-web renders a `Text` with `href` as an anchor. */
export function getLinkProps(url: string) {
  return { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}

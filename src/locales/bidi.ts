/** Keeps a fragment such as a signed number in left-to-right order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

export function isolateRtl(text: string): string {
  return `\u2067${text}\u2069`;
}

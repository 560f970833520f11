export const DEEP_LINK_IDS = ['add-earning', 'add-expense'] as const;
export type DeepLinkId = (typeof DEEP_LINK_IDS)[number];

export function createDeepLink(id: string): string {
  return `netlane://${id}`;
}

/** Reads the last path segment, which also matches the "exp://host/--/" links of development. */
export function parseDeepLink(url: string): DeepLinkId | undefined {
  const lastSegment = url
    .replace(/\/*([?#].*)?$/, '')
    .split('/')
    .at(-1);
  return DEEP_LINK_IDS.find((id) => id === lastSegment);
}

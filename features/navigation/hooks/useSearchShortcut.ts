/** Returns the name of the key combination that opens search, or `null` where there is none, as on a phone. */
export function useSearchShortcut(_openSearch: () => void): string | null {
  return null;
}

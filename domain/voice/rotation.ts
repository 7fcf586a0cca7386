export type NonEmptyList<Item> = readonly [Item, ...Item[]];

/** Returns the first of `lineIds` that `history` lacks, or else the least recently shown one. */
export function selectLeastRecent<LineId extends string>(
  lineIds: NonEmptyList<LineId>,
  history: readonly string[],
): LineId {
  return lineIds.reduce((oldest, lineId) => (history.indexOf(lineId) < history.indexOf(oldest) ? lineId : oldest));
}

/** Moves `lineId` to the end of `history`. Each id occurs once, so the catalogue's size bounds the history. */
export function appendToHistory(history: readonly string[], lineId: string): string[] {
  return [...history.filter((otherId) => otherId !== lineId), lineId];
}

/** Builds typed catalogue keys: `listLineIds("a", [1, 2])` is `["a.1", "a.2"]`. */
export function listLineIds<Group extends string, Variant extends number>(
  group: Group,
  [firstVariant, ...otherVariants]: NonEmptyList<Variant>,
): NonEmptyList<`${Group}.${Variant}`> {
  return [`${group}.${firstVariant}`, ...otherVariants.map((variant) => `${group}.${variant}` as const)];
}

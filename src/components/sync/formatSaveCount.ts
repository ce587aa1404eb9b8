export function formatSaveCount(saveCount: number): string {
  return saveCount === 1 ? '1 save' : `${saveCount} saves`;
}

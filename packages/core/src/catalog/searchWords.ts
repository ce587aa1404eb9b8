function removePluralSuffix(word: string): string {
  return word.replace(/(\w{3})s$/, '$1');
}

/** Ignores letter case, and the plural suffix of a word in `searchText`. */
export function containsSearchWords(text: string, searchText: string): boolean {
  const words = searchText.toLowerCase().split(/\s+/);
  return words.every(word => text.toLowerCase().includes(removePluralSuffix(word)));
}

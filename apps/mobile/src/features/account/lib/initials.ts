/** The first letters of the first two words; empty for a name without letters. */
export function getInitials(fullName: string): string {
  return fullName
    .split(/[\s.]+/)
    .flatMap((word) => Array.from(word).find(isLetter) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Ignores letter case and white space, which phone keyboards add by themselves. */
export function matchesConfirmationWord(text: string, word: string): boolean {
  return text.replace(/\s/g, '').toUpperCase() === word.toUpperCase();
}

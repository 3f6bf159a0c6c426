const MOST_QUOTED = 40;

/** A search as it is quoted in a caption, a chip or a button. */
export function shortened(text: string): string {
  const characters = [...text.slice(0, MOST_QUOTED * 2 + 1)];
  return characters.length > MOST_QUOTED ? `${characters.slice(0, MOST_QUOTED).join('')}…` : text;
}

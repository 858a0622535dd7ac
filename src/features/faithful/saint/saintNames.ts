const TITLE_PREFIX = /^(Św\.|Bł\.|Święci|Święte) /;

/** "Św. Oskar" becomes "św. Oskar", as inside a sentence. */
export function formatInlineName({ name }: { name: string }): string {
  return name.replace(TITLE_PREFIX, (prefix) => prefix.toLowerCase());
}

export function joinSaintNames(saints: readonly { name: string }[], separator: string): string {
  return saints
    .map((saint, index) => (index === 0 ? saint.name : formatInlineName(saint)))
    .join(separator);
}

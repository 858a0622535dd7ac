// The server numbers the lines by the same pattern.
const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;

/** `lineNumber` starts at 1. An empty `replacement` keeps the numbers of the later lines. */
export function replaceLine(text: string, lineNumber: number, replacement: string): string {
  return text
    .split(LINE_BREAK)
    .map((line, index) => (index === lineNumber - 1 ? replacement : line))
    .join('\n');
}

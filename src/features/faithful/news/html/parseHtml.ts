/** Turns the server's sanitized HTML into nested blocks whose leaves are runs of text. */
import { parse, type ASTNode, type TagNode } from 'html-parse-stringify';

export interface TextRun {
  text: string;
  /** The enclosing inline elements, outermost first. */
  inlineTagNames: string[];
  href?: string;
}

export interface HtmlBlock {
  /** `#text` for an anonymous block, which has `runs` in place of `children`. */
  tagName: string;
  /** A block inside a link also has that link's `href`. */
  attributes: Partial<Record<string, string>>;
  children: HtmlBlock[];
  runs: TextRun[];
}

type InlineFormat = Omit<TextRun, 'text'>;

// Any other tag is inline, so that its text is never lost.
const BLOCK_TAG =
  /^(p|div|hr|h[1-6]|blockquote|[uo]l|li|img|figure|(fig)?caption|table|thead|tbody|tfoot|t[rhd])$/;
// The sanitizer serializes as the HTML standard does, which escapes only these characters.
const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&nbsp;': '\u00a0',
};
const COLLAPSIBLE_WHITESPACE = /[ \t\r\n\f]+/g;

function decodeEntities(text: string): string {
  return text.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
}

function readAttributes({ attrs }: TagNode): HtmlBlock['attributes'] {
  return Object.fromEntries(
    Object.entries(attrs).map(([name, value]) => [name, decodeEntities(value ?? '')]),
  );
}

function flattenNode(node: ASTNode, format: InlineFormat): (TextRun | HtmlBlock)[] {
  if (node.type === 'text')
    return [{ ...format, text: decodeEntities(node.content.replace(COLLAPSIBLE_WHITESPACE, ' ')) }];
  if (node.type !== 'tag') return [];
  if (node.name === 'br') return [{ text: '\n', inlineTagNames: [] }];

  const attributes = { href: format.href, ...readAttributes(node) };
  if (BLOCK_TAG.test(node.name)) {
    const children = createBlocks(node.children, format);
    return [{ tagName: node.name, attributes, children, runs: [] }];
  }
  const inlineTagNames = [...format.inlineTagNames, node.name];
  return node.children.flatMap((child) =>
    flattenNode(child, { inlineTagNames, href: attributes.href }),
  );
}

/** As in a browser, drops a space that starts a line or follows another, and a final line break. */
function collapseWhitespace(runs: TextRun[]): TextRun[] {
  const collapsedRuns: TextRun[] = [];
  for (const run of runs) {
    const followsWhitespace = /[ \n]$/.test(collapsedRuns.at(-1)?.text ?? '\n');
    const text = followsWhitespace ? run.text.replace(/^ /, '') : run.text;
    if (text) collapsedRuns.push({ ...run, text });
  }
  const lastRun = collapsedRuns.at(-1);
  if (lastRun) lastRun.text = lastRun.text.replace(/[ \n]$/, '');
  return collapsedRuns.filter((run) => run.text);
}

function createTextBlocks(uncollapsedRuns: TextRun[]): HtmlBlock[] {
  const runs = collapseWhitespace(uncollapsedRuns);
  return runs.length > 0 ? [{ tagName: '#text', attributes: {}, children: [], runs }] : [];
}

function createBlocks(nodes: ASTNode[], format: InlineFormat): HtmlBlock[] {
  const blocks: HtmlBlock[] = [];
  let pendingRuns: TextRun[] = [];
  for (const item of nodes.flatMap((node) => flattenNode(node, format))) {
    if ('text' in item) {
      pendingRuns.push(item);
    } else {
      blocks.push(...createTextBlocks(pendingRuns), item);
      pendingRuns = [];
    }
  }
  return [...blocks, ...createTextBlocks(pendingRuns)];
}

export function parseHtml(html: string): HtmlBlock[] {
  return createBlocks(parse(html), { inlineTagNames: [] });
}

/** Returns the outermost blocks with `tagName`, in document order. */
export function findBlocks(blocks: HtmlBlock[], tagName: string): HtmlBlock[] {
  return blocks.flatMap((block) =>
    block.tagName === tagName ? [block] : findBlocks(block.children, tagName),
  );
}

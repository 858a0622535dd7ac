import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { HtmlImage } from './HtmlImage';
import { HtmlList } from './HtmlList';
import { HtmlTable } from './HtmlTable';
import { HtmlText, type BlockFont } from './HtmlText';
import type { HtmlBlock } from './parseHtml';

interface BlockFormat {
  font?: BlockFont;
  styleName?: keyof ReturnType<typeof useStyles>;
}

const PARAGRAPH: BlockFormat = { styleName: 'paragraph' };
const HEADING: BlockFormat = { styleName: 'heading', font: { variant: 'title', role: 'heading' } };
const SUBHEADING: BlockFormat = { ...HEADING, font: { variant: 'cardTitle', role: 'heading' } };

const BLOCK_FORMATS: Partial<Record<string, BlockFormat>> = {
  p: PARAGRAPH,
  div: PARAGRAPH,
  figure: PARAGRAPH,
  h1: HEADING,
  h2: HEADING,
  h3: SUBHEADING,
  h4: SUBHEADING,
  h5: SUBHEADING,
  h6: SUBHEADING,
  blockquote: { styleName: 'quote', font: { variant: 'quote' } },
  hr: { styleName: 'rule' },
  figcaption: { font: { variant: 'caption', color: 'textSecondary', align: 'center' } },
  caption: { font: { variant: 'caption', color: 'textSecondary' } },
  td: { font: { variant: 'bodySmall' } },
  th: { font: { variant: 'label' } },
};

function Block({ block, inheritedFont }: { block: HtmlBlock; inheritedFont: BlockFont }) {
  const styles = useStyles();
  const { font = inheritedFont, styleName } = BLOCK_FORMATS[block.tagName] ?? {};
  const renderBlock = (child: HtmlBlock): ReactNode => <Block block={child} inheritedFont={font} />;

  switch (block.tagName) {
    case '#text':
      return <HtmlText runs={block.runs} font={font} />;
    case 'img':
      return <HtmlImage block={block} />;
    case 'ol':
    case 'ul':
      return <HtmlList block={block} renderBlock={renderBlock} />;
    case 'table':
      return <HtmlTable block={block} renderBlock={renderBlock} />;
    default:
      return (
        <View style={styleName && styles[styleName]}>
          <HtmlBlocks blocks={block.children} font={font} />
        </View>
      );
  }
}

export function HtmlBlocks({ blocks, font = {} }: { blocks: HtmlBlock[]; font?: BlockFont }) {
  return blocks.map((block, index) => <Block key={index} block={block} inheritedFont={font} />);
}

const useStyles = createStyles(({ colors }) => ({
  paragraph: { marginBottom: spacing.md },
  heading: { marginVertical: spacing.sm },
  quote: {
    marginBottom: spacing.md,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  rule: { height: 1, marginBottom: spacing.md, backgroundColor: colors.border },
}));

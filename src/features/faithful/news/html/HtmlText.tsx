import type { TextStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/components';
import { typography } from '@/theme';

import { openArticleLink } from './openArticleLink';
import type { TextRun } from './parseHtml';

export type BlockFont = Pick<AppTextProps, 'variant' | 'color' | 'align' | 'role'>;

// The bundled fonts select weight and slant by family.
const BOLD: TextStyle = { fontFamily: typography.label.fontFamily };
const ITALIC: TextStyle = { fontFamily: typography.quote.fontFamily };
const UNDERLINE: TextStyle = { textDecorationLine: 'underline' };
const STRIKETHROUGH: TextStyle = { textDecorationLine: 'line-through' };
const INHERITED_LINE_HEIGHT: TextStyle = { lineHeight: undefined };

const INLINE_STYLES: Partial<Record<string, TextStyle>> = {
  strong: BOLD,
  b: BOLD,
  em: ITALIC,
  i: ITALIC,
  u: UNDERLINE,
  s: STRIKETHROUGH,
  del: STRIKETHROUGH,
  sub: INHERITED_LINE_HEIGHT,
  sup: INHERITED_LINE_HEIGHT,
};

function FormattedRun({ run, font }: { run: TextRun; font: BlockFont }) {
  const { text, inlineTagNames, href } = run;
  const isSmall = inlineTagNames.includes('sub') || inlineTagNames.includes('sup');

  return (
    <AppText
      variant={isSmall ? 'caption' : font.variant}
      color={href ? 'info' : font.color}
      role={href ? 'link' : undefined}
      onPress={href ? () => openArticleLink(href) : undefined}
      style={[href ? UNDERLINE : null, ...inlineTagNames.map((name) => INLINE_STYLES[name])]}
    >
      {text}
    </AppText>
  );
}

export function HtmlText({ runs, font }: { runs: TextRun[]; font: BlockFont }) {
  return (
    <AppText selectable {...font}>
      {runs.map((run, index) =>
        run.inlineTagNames.length > 0 ? (
          <FormattedRun key={index} run={run} font={font} />
        ) : (
          run.text
        ),
      )}
    </AppText>
  );
}

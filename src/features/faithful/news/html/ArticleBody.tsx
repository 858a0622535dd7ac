import {
  defaultHTMLElementModels,
  HTMLContentModel,
  RenderHTML,
  type DomVisitorCallbacks,
  type RenderersProps,
} from '@native-html/render';
import { memo, useMemo } from 'react';

import { openLink, typesetText } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { useSettingsStore } from '@/services/settings/settingsStore';
import { useTheme } from '@/theme';

import { ArticleIdContext, HtmlImage } from './HtmlImage';
import { HtmlList } from './HtmlList';
import { createHtmlStyles, FONT_FAMILIES } from './htmlStyles';
import { HtmlTable } from './HtmlTable';

const RENDERERS = { img: HtmlImage, ol: HtmlList, ul: HtmlList, table: HtmlTable };
// The library omits table captions by default.
const ELEMENT_MODELS = {
  caption: defaultHTMLElementModels.caption.extend({ contentModel: HTMLContentModel.block }),
};
const RENDERER_PROPS: Partial<RenderersProps> = {
  a: {
    onPress: (_event, _url, { href = '' }) =>
      openLink(href.startsWith('/') ? resolveApiUrl(href) : href),
  },
};
const TEXT_PROPS = { selectable: true };

function useDomVisitors(): DomVisitorCallbacks {
  const { width: screenWidth, fontScale: scale } = useLayout();
  return useMemo(
    () => ({
      onText(node) {
        node.data = typesetText(node.data, { variant: 'body', scale, screenWidth });
      },
    }),
    [scale, screenWidth],
  );
}

interface ArticleBodyProps {
  articleId: number;
  html: string;
  width: number;
}

export const ArticleBody = memo(function ArticleBody({ articleId, html, width }: ArticleBodyProps) {
  const theme = useTheme();
  const textScale = useSettingsStore((settings) => settings.textScale);
  const domVisitors = useDomVisitors();
  const styleProps = useMemo(() => createHtmlStyles(theme, textScale), [theme, textScale]);

  return (
    <ArticleIdContext value={articleId}>
      <RenderHTML
        source={{ html }}
        contentWidth={width}
        systemFonts={FONT_FAMILIES}
        renderers={RENDERERS}
        renderersProps={RENDERER_PROPS}
        customHTMLElementModels={ELEMENT_MODELS}
        domVisitors={domVisitors}
        defaultTextProps={TEXT_PROPS}
        enableCSSInlineProcessing={false}
        {...styleProps}
      />
    </ArticleIdContext>
  );
});

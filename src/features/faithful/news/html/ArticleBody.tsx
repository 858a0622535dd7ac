import {
  defaultHTMLElementModels,
  HTMLContentModel,
  RenderHTML,
  type DomVisitorCallbacks,
  type RenderersProps,
} from '@native-html/render';
import { memo, useMemo } from 'react';

import { openLink } from '@/components';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { useSettingsStore } from '@/services/settings/settingsStore';
import { useTheme } from '@/theme';
import { insertNonBreakingSpaces } from '@/utils/text';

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
const DOM_VISITORS: DomVisitorCallbacks = {
  onText(node) {
    node.data = insertNonBreakingSpaces(node.data);
  },
};
const TEXT_PROPS = { selectable: true };

interface ArticleBodyProps {
  articleId: number;
  html: string;
  width: number;
}

export const ArticleBody = memo(function ArticleBody({ articleId, html, width }: ArticleBodyProps) {
  const theme = useTheme();
  const textScale = useSettingsStore((settings) => settings.textScale);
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
        domVisitors={DOM_VISITORS}
        defaultTextProps={TEXT_PROPS}
        enableCSSInlineProcessing={false}
        {...styleProps}
      />
    </ArticleIdContext>
  );
});

import { memo } from 'react';
import { View } from 'react-native';

import { ArticleContext } from './ArticleContext';
import { HtmlBlocks } from './HtmlBlocks';
import { parseHtml } from './parseHtml';

interface ArticleBodyProps {
  articleId: number;
  html: string;
  width: number;
}

export const ArticleBody = memo(function ArticleBody({ articleId, html, width }: ArticleBodyProps) {
  return (
    <ArticleContext value={{ articleId, contentWidth: width }}>
      <View>
        <HtmlBlocks blocks={parseHtml(html)} />
      </View>
    </ArticleContext>
  );
});

import { createContext } from 'react';

export const ArticleContext = createContext({ articleId: 0, contentWidth: 0 });

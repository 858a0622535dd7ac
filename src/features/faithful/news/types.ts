import type { Article } from '@/services/api/generated';

export type ArticleSummary = Omit<Article, 'body' | 'lead'>;

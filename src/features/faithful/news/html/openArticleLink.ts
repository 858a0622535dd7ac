import { openLink } from '@/components';
import { resolveApiUrl } from '@/services/api/apiUrl';

export function openArticleLink(href: string): void {
  openLink(href.startsWith('/') ? resolveApiUrl(href) : href);
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MessageBanner } from '@/components';
import { getErrorStatus, isUnreachableError } from '@/services/api/errors';

function getErrorKind(error: unknown) {
  switch (getErrorStatus(error)) {
    case 401:
      return 'credentials';
    case 409:
      return 'resetUnavailable';
    case 429:
      return 'rateLimit';
    default:
      return isUnreachableError(error) ? 'connection' : 'unexpected';
  }
}

export function AuthErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const kind = getErrorKind(error);
  const title = t(`clergy.authErrors.${kind}.title`);
  // iOS has no live regions.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <MessageBanner tone="danger" title={title} message={t(`clergy.authErrors.${kind}.message`)} />
  );
}

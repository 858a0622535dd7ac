import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Pull-to-refresh whose spinner shows for the user's own pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topInset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topInset}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

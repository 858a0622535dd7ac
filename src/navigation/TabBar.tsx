import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppPressable, AppText, Icon } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, sizes, spacing } from '@/theme';
import type { TabParams } from '@/types/navigation';

const TABS = {
  Today: { icon: 'sun', labelKey: 'common.tabs.today' },
  News: { icon: 'newspaper', labelKey: 'common.tabs.news' },
  MyParish: { icon: 'church', labelKey: 'common.tabs.myParish' },
  FindMass: { icon: 'clock', labelKey: 'common.tabs.findMass' },
  More: { icon: 'squares-four', labelKey: 'common.tabs.more' },
} as const;

// React Native gives "tab" no trait on iOS, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
// The five labels fit this width at scale 1, and grow only as far as the screen allows.
const MIN_BAR_WIDTH = 300;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, isCompact } = useLayout();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const handlePress = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };

        return (
          <AppPressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={handlePress}
            style={[styles.tab, !isCompact && styles.equalTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={icon}
                isFilled={isSelected}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <AppText
              variant="tabLabel"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxScale={width / MIN_BAR_WIDTH}
            >
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  equalTab: { flexBasis: 0 },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: radius.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.accent },
}));

import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  AppText,
  LabeledButton,
  Screen,
  ScreenHeader,
  ScreenScroll,
  useBottomInset,
  useQueryContent,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { useSettingsStore } from '@/services/settings/settingsStore';
import { createStyles, radius, spacing, typography } from '@/theme';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { useAnnouncementText } from '../hooks/useAnnouncementText';

const MAX_TEXT_LENGTH = 20_000;

export function AnnouncementEditorScreen({
  navigation,
  route,
}: ClergyScreenProps<'AnnouncementEditor'>) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const textScale = useSettingsStore((settings) => settings.textScale);
  const { text, draft, query } = useAnnouncementText(route.params.sunday);
  // `fallback` shows only without `text`, so the editor stays open when the connection drops.
  const { fallback } = useQueryContent({ query, requiresConnection: true });
  const { fontSize, lineHeight } = typography.body;

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.container}
      >
        <ScreenHeader
          title={isLargeText ? undefined : t('clergy.announcements.editorTitle')}
          trailing={
            <LabeledButton
              size="pill"
              label={t('clergy.announcements.done')}
              onPress={() => navigation.goBack()}
            />
          }
        />
        {text === undefined ? (
          <ScreenScroll>{fallback}</ScreenScroll>
        ) : (
          <View style={[styles.editor, { paddingBottom: bottomInset + spacing.sm }]}>
            <AppText variant="label" maxScale={1.5}>
              {t('parishEditor.announcements.sunday', {
                date: formatDate(route.params.sunday, 'dayMonth'),
              })}
            </AppText>
            <TextInput
              aria-label={t('clergy.announcements.text')}
              multiline
              maxLength={MAX_TEXT_LENGTH}
              value={text}
              onChangeText={draft.saveText}
              style={[
                styles.input,
                { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale },
              ]}
            />
            <AppText
              variant="caption"
              color={draft.hasSaveFailed ? 'danger' : 'textSecondary'}
              align="center"
              maxScale={1.3}
            >
              {t(`clergy.announcements.${draft.hasSaveFailed ? 'saveFailed' : 'autosave'}`)}
            </AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  editor: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screenPadding },
  input: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    textAlignVertical: 'top',
  },
}));

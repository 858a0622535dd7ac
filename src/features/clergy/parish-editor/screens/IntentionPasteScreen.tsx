import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  LabeledButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
  TextField,
} from '@/components';
import { PasteButton, useDraft } from '@/features/clergy/drafts';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { PublicNamesNote } from '../components/PublicNamesNote';

const MAX_PASTE_LENGTH = 30_000;

export function IntentionPasteScreen({ navigation, route }: ClergyScreenProps<'IntentionPaste'>) {
  const { t } = useTranslation();
  const draft = useDraft('intentions');
  const text = draft.text ?? '';
  const hasText = text.trim() !== '';
  // `maxLength` would cut off the last intentions without a word.
  const isTooLong = text.length > MAX_PASTE_LENGTH;
  const openPreview = () => navigation.navigate('IntentionPreview', route.params);

  return (
    <Screen>
      <ScreenHeader title={t('parishEditor.paste.title')} />
      <ScreenScroll isForm>
        <PasteButton
          draft={draft}
          variant={hasText ? 'outlined' : 'gold'}
          onPaste={(pastedText) => pastedText.length <= MAX_PASTE_LENGTH && openPreview()}
        />
        <TextField
          label={t('parishEditor.paste.label')}
          hint={t('parishEditor.paste.hint')}
          placeholder={t('parishEditor.paste.example')}
          error={isTooLong ? t('parishEditor.paste.tooLong') : undefined}
          multiline
          autoCorrect={false}
          value={text}
          onChangeText={draft.saveText}
          style={styles.input}
        />
        <PublicNamesNote />
      </ScreenScroll>
      <ScreenFooter>
        <LabeledButton
          icon="eye"
          label={t('parishEditor.paste.preview')}
          disabled={!hasText || isTooLong}
          onPress={openPreview}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 300 } });

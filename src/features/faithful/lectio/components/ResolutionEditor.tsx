import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, TextField } from '@/components';

import { MAX_RESOLUTION_LENGTH, saveResolution, useResolution } from '../resolutionStore';

export function ResolutionEditor({ date }: { date: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const resolution = useResolution(date);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const handleChange = (text: string) =>
    saveResolution(date, text).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );

  return (
    <>
      <TextField
        label={t('prayer.lectio.resolution.label')}
        placeholder={t('prayer.lectio.resolution.placeholder')}
        hint={t('prayer.lectio.resolution.hint', {
          length: resolution.length,
          maxLength: MAX_RESOLUTION_LENGTH,
        })}
        error={hasSaveFailed ? t('prayer.lectio.resolution.saveFailed') : undefined}
        multiline
        maxLength={MAX_RESOLUTION_LENGTH}
        value={resolution}
        onChangeText={handleChange}
      />
      <ListGroup>
        <ListRow
          icon="feather"
          title={t('prayer.lectio.history.open')}
          onPress={() => navigate('Resolutions')}
        />
      </ListGroup>
    </>
  );
}

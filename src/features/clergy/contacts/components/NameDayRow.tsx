import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { callPhone, ClergyAvatar, IconButton, LabeledButton, ListRow } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { NameDay } from '@/services/api/generated';
import { spacing } from '@/theme';

export function NameDayRow({ nameDay }: { nameDay: NameDay }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { name, phone } = nameDay;
  const callLabel = t('clergy.addressBook.call', { name, phone });

  return (
    <>
      <ListRow
        leading={<ClergyAvatar name={name} photoUrl={nameDay.photoUrl} />}
        title={name}
        titleVariant="label"
        subtitle={[nameDay.title, nameDay.parishTown].filter(Boolean).join(', ')}
        trailing={
          phone && !isLargeText ? (
            <IconButton
              variant="accent"
              icon="phone"
              isFilled
              label={callLabel}
              onPress={() => callPhone(phone)}
            />
          ) : null
        }
      />
      {phone && isLargeText ? (
        <View style={styles.stackedButton}>
          <LabeledButton
            variant="outlined"
            size="pill"
            icon="phone"
            label={phone}
            aria-label={callLabel}
            onPress={() => callPhone(phone)}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ stackedButton: { paddingBottom: spacing.lg } });

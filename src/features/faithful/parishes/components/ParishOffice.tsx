import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  callPhone,
  IconButton,
  LabeledButton,
  ListGroup,
  ListRow,
  type RowContentProps,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Parish } from '@/services/api/generated';
import { spacing } from '@/theme';

/** A row with a Call button, which moves under the text when the text is large. */
export function PhoneRow({ phone, ...content }: RowContentProps & { phone: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const label = t('parishes.contact.callTo', { name: content.title });
  const handlePress = () => callPhone(phone);

  if (isLargeText)
    return (
      <View style={styles.stack}>
        <ListRow titleVariant="label" {...content} />
        <LabeledButton
          size="small"
          icon="phone"
          label={t('parishes.contact.call')}
          aria-label={label}
          onPress={handlePress}
        />
      </View>
    );
  return (
    <ListRow
      titleVariant="label"
      {...content}
      trailing={
        <IconButton variant="gold" icon="phone" isFilled label={label} onPress={handlePress} />
      }
    />
  );
}

export function SickCallRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <PhoneRow icon="heart" title={t('parishes.contact.sickCall')} subtitle={phone} phone={phone} />
  );
}

export function ParishOffice({ parish: { officeHours, sickCallPhone } }: { parish: Parish }) {
  const { t } = useTranslation();
  if (!officeHours && !sickCallPhone) return null;

  return (
    <ListGroup>
      {officeHours ? (
        <ListRow
          icon="clock"
          title={t('parishes.contact.office')}
          titleVariant="label"
          subtitle={officeHours}
        />
      ) : null}
      {sickCallPhone ? <SickCallRow phone={sickCallPhone} /> : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ stack: { paddingBottom: spacing.lg } });

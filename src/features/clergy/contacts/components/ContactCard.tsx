import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  callPhone,
  ClergyAvatar,
  composeEmail,
  ControlRow,
  LabeledButton,
  ListRow,
  SurfaceCard,
} from '@/components';
import type { Clergy } from '@/services/api/generated';
import { spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

export function ContactCard({ contact }: { contact: Clergy }) {
  const { t } = useTranslation();
  const { name, phone, email } = contact;

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        leading={<ClergyAvatar name={name} photoUrl={contact.photoUrl} />}
        overline={capitalizeText(contact.title)}
        title={name}
        titleVariant="cardTitle"
        subtitle={[contact.parishName, contact.parishTown].filter(Boolean).join(', ')}
      />
      <ControlRow>
        {phone ? (
          <LabeledButton
            variant="outlined"
            size="pill"
            icon="phone"
            isIconFilled
            label={phone}
            aria-label={t('clergy.addressBook.call', { name, phone })}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        {email ? (
          <LabeledButton
            variant="outlined"
            size="pill"
            icon="envelope-simple"
            label={t('clergy.addressBook.email')}
            aria-label={`${t('clergy.addressBook.email')}: ${name}`}
            onPress={() => composeEmail(email)}
          />
        ) : null}
      </ControlRow>
      {!phone && !email && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('clergy.addressBook.noContact')}
        </AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });

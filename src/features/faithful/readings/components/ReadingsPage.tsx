import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  ColorSwatch,
  Divider,
  IconButton,
  ModalSheet,
  ReadingSizeStepper,
  StateView,
  useBottomInset,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Formulary } from '@/services/api/generated';
import { createStyles, radius, spacing } from '@/theme';

import { FormularySections } from './FormularySections';

export function ReadingsPage({ formulary }: { formulary: Formulary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayout();
  const paddingBottom = useBottomInset() + spacing.xxxl;
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);

  return (
    <View
      style={[
        styles.page,
        { paddingBottom, paddingHorizontal: isCompact ? spacing.lg : spacing.xl },
      ]}
    >
      <View style={styles.header}>
        {!isLargeText && (
          <View accessible role="img" aria-label={t(`common.liturgicalColor.${formulary.color}`)}>
            <ColorSwatch color={formulary.color} size={16} />
          </View>
        )}
        <AppText variant="label" maxScale={1.6} style={styles.name}>
          {formulary.celebrationName}
        </AppText>
        <IconButton
          variant="muted"
          icon="text-aa"
          label={t('common.readingSize')}
          onPress={() => setIsSizeSheetOpen(true)}
        />
      </View>
      <Divider />
      {formulary.sections.length > 0 ? (
        <FormularySections formulary={formulary} />
      ) : (
        <StateView
          icon="book-open"
          title={t('liturgy.readings.unpublished.title')}
          message={t('liturgy.readings.unpublished.message')}
        />
      )}
      <ModalSheet
        title={t('common.readingSize')}
        isOpen={isSizeSheetOpen}
        onClose={() => setIsSizeSheetOpen(false)}
      >
        <ReadingSizeStepper />
      </ModalSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));

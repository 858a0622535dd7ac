import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  ColorSwatch,
  Divider,
  IconButton,
  ModalSheet,
  ReadingSizeStepper,
  useBottomInset,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing, type LiturgicalColorName } from '@/theme';

interface CelebrationPageProps {
  name: string;
  color: LiturgicalColorName;
  children: ReactNode;
}

/** A page of liturgical text under its celebration's name, with the reading size control. */
export function CelebrationPage({ name, color, children }: CelebrationPageProps) {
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
        {!isLargeText && <ColorSwatch color={color} size={16} />}
        <View style={styles.name}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`common.liturgicalColor.${color}`)}
          </AppText>
        </View>
        <IconButton
          variant="muted"
          icon="text-aa"
          label={t('common.readingSize')}
          onPress={() => setIsSizeSheetOpen(true)}
        />
      </View>
      <Divider />
      {children}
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

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppPressable, ArchIcon, Icon, ListRow } from '@/components';
import { useTheme } from '@/theme';

import { useOpenDocumentMutation } from '../hooks/useOpenDocumentMutation';
import type { PrivateDocument } from '../openDocument';

interface DocumentRowProps extends PrivateDocument {
  /** Shown in place of `title`, which still names the file. */
  label?: string;
  subtitle?: string;
}

export function DocumentRow({ title, fileUrl, label = title, subtitle }: DocumentRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: openDocument, isPending: isDownloading } = useOpenDocumentMutation();
  const statusIcon = isDownloading ? (
    <ActivityIndicator aria-hidden color={colors.textPrimary} />
  ) : (
    <Icon name="download-simple" />
  );

  return (
    <AppPressable
      accessibilityHint={t('clergy.documents.hint')}
      aria-busy={isDownloading}
      disabled={isDownloading}
      onPress={() => openDocument({ title, fileUrl })}
    >
      <ListRow
        leading={<ArchIcon icon="file-pdf" width={40} />}
        title={label}
        titleVariant="label"
        subtitle={
          isDownloading
            ? t('clergy.documents.downloading')
            : ['PDF', subtitle].filter(Boolean).join(' · ')
        }
        trailing={statusIcon}
      />
    </AppPressable>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, LabeledButton } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';

import { startDownload, useDownloadStore } from '../downloadStore';
import { useDayStore } from '../hooks/useDayStore';
import { DownloadSheet } from './DownloadSheet';

// Beside a longer label, the icon would leave the screen's title too little room.
const MAX_LABEL_LENGTH_WITH_ICON = 14;

export function DownloadButton() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const store = useDayStore();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleStart = (includesAudio: boolean) =>
    void startDownload(store, { today, includesAudio });
  const handlePress = () => {
    setIsSheetOpen(true);
    // Audio starts only after the user has seen its size.
    if (useDownloadStore.getState().status !== 'running') handleStart(false);
  };
  const buttonProps = {
    icon: 'download-simple',
    label: t('liturgy.download.action'),
    onPress: handlePress,
  } as const;

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} />
      ) : (
        <LabeledButton
          variant="surface"
          size="pill"
          {...buttonProps}
          icon={
            buttonProps.label.length > MAX_LABEL_LENGTH_WITH_ICON ? undefined : buttonProps.icon
          }
        />
      )}
      <DownloadSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onStart={handleStart}
      />
    </>
  );
}

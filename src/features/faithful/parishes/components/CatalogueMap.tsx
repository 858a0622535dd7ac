import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ModalSheet, ScreenFooter, ScreenScroll } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Parish } from '@/services/api/generated';
import { spacing } from '@/theme';

import { ParishRow } from './ParishCard';
import { ParishMap } from './ParishMap';

interface CatalogueMapProps {
  parishes: Parish[];
  header: ReactNode;
  /** Replaces the map while there are no parishes. */
  placeholder: ReactNode;
  onOpenParish: (parish: Parish) => void;
}

export function CatalogueMap({ parishes, header, placeholder, onOpenParish }: CatalogueMapProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const [selectedId, setSelectedId] = useState<number>();
  const selectedParish = parishes.find((parish) => parish.id === selectedId);

  const openParish = (parish: Parish) => {
    setSelectedId(undefined);
    onOpenParish(parish);
  };
  const selectedRow = selectedParish && (
    <ParishRow parish={selectedParish} onPress={() => openParish(selectedParish)} />
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        {header}
      </ScrollView>
      {parishes.length > 0 ? (
        <ParishMap pins={parishes} selectedPinId={selectedId} onSelectPin={setSelectedId} />
      ) : (
        <ScreenScroll>{placeholder}</ScreenScroll>
      )}
      {/* With large text, a footer would leave no room for the map. */}
      {isLargeText ? (
        <ModalSheet
          title={t('parishes.map.selected')}
          isOpen={selectedParish !== undefined}
          onClose={() => setSelectedId(undefined)}
        >
          {selectedRow}
        </ModalSheet>
      ) : (
        selectedRow && <ScreenFooter>{selectedRow}</ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  headerContent: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

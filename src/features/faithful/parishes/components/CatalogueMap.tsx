import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFooter, ScreenScroll } from '@/components';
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
  const [selectedId, setSelectedId] = useState<number>();
  const selectedParish = parishes.find((parish) => parish.id === selectedId);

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
      {selectedParish && (
        <ScreenFooter>
          <ParishRow parish={selectedParish} onPress={() => onOpenParish(selectedParish)} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  headerContent: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

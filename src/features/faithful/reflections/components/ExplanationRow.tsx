import { useNavigation } from '@react-navigation/native';

import { ArchTile, ListRow } from '@/components';
import type { Explanation } from '@/services/api/generated';
import { motif, type PaletteName } from '@/theme';

export function getExplanationPalette({ id }: Explanation): PaletteName {
  return motif.placeholderPaletteOrder[id % motif.placeholderPaletteOrder.length] ?? 'navy';
}

export function ExplanationRow({ explanation }: { explanation: Explanation }) {
  const { navigate } = useNavigation();

  return (
    <ListRow
      leading={
        <ArchTile icon="book-open" palette={getExplanationPalette(explanation)} width={56} />
      }
      overline={explanation.passageRef}
      title={explanation.title}
      titleVariant="cardTitle"
      onPress={() => navigate('Explanation', { explanationId: explanation.id })}
    />
  );
}

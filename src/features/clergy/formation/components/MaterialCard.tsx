import { StyleSheet } from 'react-native';

import { AppText, ListGroup, ListRow } from '@/components';
import { DocumentRow } from '@/features/clergy/documents';
import { formatDate } from '@/i18n/format';
import type { FormationItem } from '@/services/api/generated';
import { spacing } from '@/theme';
import { toWarsawTime } from '@/utils/warsawTime';

export function MaterialCard({ material }: { material: FormationItem }) {
  const { title, description, fileUrl, publishedAt } = material;
  const subtitle = formatDate(toWarsawTime(publishedAt).date, 'full');

  return (
    <ListGroup>
      {fileUrl ? (
        <DocumentRow title={title} subtitle={subtitle} fileUrl={fileUrl} />
      ) : (
        <ListRow icon="book-open" title={title} titleVariant="label" subtitle={subtitle} />
      )}
      {description ? (
        <AppText variant="bodySmall" selectable style={styles.description}>
          {description}
        </AppText>
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ description: { paddingVertical: spacing.md } });

import { useTranslation } from 'react-i18next';

import { AppText, CheckboxRow, ListGroup, SectionHeader, StatusLabel } from '@/components';
import type { SacramentGuide } from '@/services/api/generated';

import { toggleDocument, useCheckedDocuments } from '../checklistStore';

export function DocumentChecklist({ guide: { id, documents } }: { guide: SacramentGuide }) {
  const { t } = useTranslation();
  const storedNames = useCheckedDocuments((checked) => checked[id]);
  const checkedNames = documents.filter((name) => storedNames?.includes(name));
  const title = t('prayer.sacraments.documents');

  if (documents.length === 0) {
    return (
      <>
        <SectionHeader title={title} />
        <AppText>{t('prayer.sacraments.noDocuments')}</AppText>
      </>
    );
  }
  const progress = t('prayer.sacraments.progress', {
    checked: checkedNames.length,
    total: documents.length,
  });
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <StatusLabel tone={checkedNames.length > 0 ? 'success' : 'neutral'} label={progress} />
        }
      />
      <ListGroup>
        {documents.map((name) => (
          <CheckboxRow
            key={name}
            label={name}
            isChecked={checkedNames.includes(name)}
            onToggle={() => toggleDocument(id, name)}
          />
        ))}
      </ListGroup>
    </>
  );
}

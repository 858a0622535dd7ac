import { AppText, ClergyAvatar, ListRow, Paragraphs } from '@/components';
import type { Reflection } from '@/services/api/generated';

export function ReflectionText({ reflection }: { reflection: Reflection }) {
  return (
    <>
      <AppText role="heading" variant="headline" accessibilityLanguage="pl">
        {reflection.title}
      </AppText>
      <Paragraphs text={reflection.body} variant="scripture" isReading selectable />
      <ListRow
        leading={<ClergyAvatar name={reflection.authorName} photoUrl={reflection.authorPhotoUrl} />}
        title={reflection.authorName}
        titleVariant="label"
        subtitle={reflection.authorTitle}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { CheckboxRow, ListGroup, MessageBanner } from '@/components';
import type { ConscienceStep } from '@/services/api/generated';

import { PageHeading } from './PageHeading';

const COMMANDMENT_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

export interface CheckmarkProps {
  checkedQuestions: string[];
  onToggleQuestion: (question: string) => void;
}

export function ExaminationPage({
  step,
  checkedQuestions,
  onToggleQuestion,
}: CheckmarkProps & { step: ConscienceStep }) {
  const { t } = useTranslation();
  const number = step.commandmentNumber;

  return (
    <>
      <PageHeading
        overline={
          number
            ? t('prayer.confession.commandment', { number })
            : t('prayer.confession.examination')
        }
        title={step.heading}
        icon="church"
        numeral={number ? COMMANDMENT_NUMERALS[number - 1] : undefined}
      />
      <ListGroup>
        {step.questions.map((question) => (
          <CheckboxRow
            key={question}
            label={question}
            isChecked={checkedQuestions.includes(question)}
            onToggle={() => onToggleQuestion(question)}
          />
        ))}
      </ListGroup>
      <MessageBanner
        tone="info"
        icon="lock-key"
        title={t('prayer.confession.privacy.title')}
        message={t('prayer.confession.privacy.message')}
      />
    </>
  );
}

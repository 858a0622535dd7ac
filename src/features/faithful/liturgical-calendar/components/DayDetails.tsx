import { QuerySection, TextSkeleton } from '@/components';

import { useMonthQuery } from '../hooks/useMonthQuery';
import { DayCard } from './DayCard';

export function DayDetails({ date }: { date: string }) {
  const monthQuery = useMonthQuery(date);
  const day = monthQuery.data?.items.find((item) => item.date === date);

  return (
    <QuerySection query={monthQuery} skeleton={<TextSkeleton lineCount={7} />}>
      {() => day && <DayCard day={day} />}
    </QuerySection>
  );
}

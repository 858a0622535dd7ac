import { useTranslation } from 'react-i18next';

import { useNameDaysQuery } from '@/features/clergy/contacts';
import { usePendingObligations } from '@/features/clergy/obligations';
import { useToday } from '@/hooks/useClock';

import type { Tile } from '../tiles';

export interface TileBadge {
  count: number;
  /** What a screen reader says in place of the bare count. */
  description: string;
}

type TileBadges = Partial<Record<Tile['route'], TileBadge>>;

export function useTileBadges(): TileBadges {
  const { t } = useTranslation();
  const today = useToday();
  const obligationCount = usePendingObligations().length;
  const nameDays = useNameDaysQuery().data?.items ?? [];
  const nameDayCount = nameDays.filter((nameDay) => nameDay.date === today).length;

  return {
    Obligations: {
      count: obligationCount,
      description: t('clergy.panel.pendingObligations', { total: obligationCount }),
    },
    NameDays: {
      count: nameDayCount,
      description: t('clergy.panel.nameDaysToday', { total: nameDayCount }),
    },
  };
}

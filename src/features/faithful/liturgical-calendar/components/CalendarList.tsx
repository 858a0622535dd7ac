import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ArchFrame,
  ColorSwatch,
  LabeledButton,
  ListGroup,
  ListRow,
  MonthHeader,
  QuerySection,
  SurfaceCard,
  type MonthHeaderProps,
} from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import { capitalizeText } from '@/utils/text';

import { useMonthQuery } from '../hooks/useMonthQuery';

/** Replaces the grid where seven columns do not fit. */
export function CalendarList(headerProps: MonthHeaderProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const monthQuery = useMonthQuery(headerProps.month);

  return (
    <>
      <SurfaceCard style={{ paddingHorizontal: 0 }}>
        <MonthHeader {...headerProps} />
      </SurfaceCard>
      <LabeledButton
        label={capitalizeText(t('common.today'))}
        onPress={() => navigate('LiturgicalDay', { date: today })}
      />
      <QuerySection query={monthQuery}>
        {({ items }) => (
          <ListGroup>
            {items.map(({ date, name, color }) => (
              <ListRow
                key={date}
                leading={
                  <ArchFrame width={48} fill={date === today ? 'accentContainer' : 'surfaceMuted'}>
                    <AppText aria-hidden variant="listLabel">
                      {formatDate(date, 'day')}
                    </AppText>
                    <ColorSwatch color={color} size={14} />
                  </ArchFrame>
                }
                overline={capitalizeText(formatDate(date, 'weekdayDayMonth'))}
                title={name}
                titleVariant="label"
                subtitle={t(`common.liturgicalColor.${color}`)}
                onPress={() => navigate('LiturgicalDay', { date })}
              />
            ))}
          </ListGroup>
        )}
      </QuerySection>
    </>
  );
}

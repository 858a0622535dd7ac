import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, StatusLabel } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatTime } from '@/i18n/format';
import type { MassOccurrence } from '@/services/api/generated';
import { createStyles, radius, spacing } from '@/theme';
import { getCountdownMinutes, isUpcoming } from '@/utils/massOccurrences';
import type { WarsawTime } from '@/utils/warsawTime';

interface TimeChipProps {
  label: string;
  isHighlighted?: boolean;
  isPast?: boolean;
  isStreamed?: boolean;
}

export function TimeChip({ label, isHighlighted, isPast, isStreamed }: TimeChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isHighlighted ? 'onAccent' : isPast ? 'textSecondary' : undefined;
  const spokenLabel = t(isPast ? 'parishes.schedule.pastTime' : 'parishes.schedule.nextTime', {
    time: label,
  });

  return (
    <View style={[styles.chip, isPast && styles.pastChip, isHighlighted && styles.highlightedChip]}>
      <AppText
        testID="time"
        variant="label"
        color={color}
        aria-label={isPast || isHighlighted ? spokenLabel : undefined}
        style={styles.chipLabel}
      >
        {label}
      </AppText>
      {isStreamed && (
        <View accessible role="img" aria-label={t('parishes.schedule.stream')}>
          <Icon name="video-camera" size={16} color={color ?? 'info'} isFilled />
        </View>
      )}
    </View>
  );
}

function MassNote({ mass }: { mass: MassOccurrence }) {
  const { t } = useTranslation();
  const notes = [mass.kind === 'liturgy' && t('parishes.schedule.liturgy'), mass.note].filter(
    Boolean,
  );
  if (notes.length === 0) return null;

  return (
    <AppText variant="bodySmall" color="textSecondary">
      {`${formatTime(mass.time)} – ${notes.join(', ')}`}
    </AppText>
  );
}

interface MassTimesProps {
  /** The Masses of one church on one date, in order. */
  masses: MassOccurrence[];
  now: WarsawTime;
  isFeast: boolean;
  /** Drawn in gold even when it is too far ahead for a countdown. */
  highlightedMass?: MassOccurrence;
}

export function MassTimes({ masses, now, isFeast, highlightedMass }: MassTimesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const nextMass = masses.find((mass) => isUpcoming(mass, now));
  const minuteCount = nextMass && getCountdownMinutes(nextMass, now);
  const isConfirmed = masses.every((mass) => mass.isConfirmed);
  const streamedMasses = masses.filter((mass) => mass.isStreamed && isUpcoming(mass, now));
  const streamTimes = streamedMasses.map((mass) => formatTime(mass.time));

  return (
    <View style={styles.times}>
      {!isConfirmed && <StatusLabel tone="warning" label={t('parishes.schedule.unconfirmed')} />}
      {isConfirmed && isFeast && (
        <StatusLabel tone="success" label={t('parishes.schedule.confirmed')} />
      )}
      <View style={styles.chips}>
        {masses.map((mass) => {
          const time = formatTime(mass.time);
          const isSoon = mass === nextMass && minuteCount !== undefined;
          return (
            <TimeChip
              key={mass.time + mass.kind}
              label={
                isSoon
                  ? `${time}${isLargeText ? '\n' : ' · '}${t('parishes.schedule.countdown', { minuteCount })}`
                  : time
              }
              isHighlighted={isSoon || mass === highlightedMass}
              isPast={!isUpcoming(mass, now)}
              isStreamed={streamedMasses.includes(mass)}
            />
          );
        })}
      </View>
      {streamTimes.length > 0 && (
        <StatusLabel
          tone="info"
          icon="video-camera"
          label={t('parishes.schedule.streamTimes', { times: streamTimes.join(', ') })}
        />
      )}
      {masses.map((mass) => (
        <MassNote key={mass.time + mass.kind} mass={mass} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ scheme, colors }) => ({
  times: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chip: {
    minHeight: 36,
    minWidth: 64,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.background,
  },
  pastChip: { borderWidth: 1, borderColor: colors.border, backgroundColor: 'transparent' },
  highlightedChip: { backgroundColor: colors.accent },
  chipLabel: { flexShrink: 1 },
}));

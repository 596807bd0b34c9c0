// The hero of Best time: the best three hours, or why none is named.

import {
  isMeaningfulSaving,
  type BestWindow,
  type CalendarDate,
  type WindowAdvice,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDay, formatWait } from '../../helpers/format';
import {
  formatApproximateWait,
  formatEvidence,
  formatHourSpan,
  formatRelativeDay,
} from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { spacing, useIsNarrow } from '../../theme';
import { AppText } from '../AppText';
import { HeroCard } from '../Card';
import { Row } from '../Row';
import { WaitPill } from '../WaitPill';
import { HeroDetail } from './HeroDetail';

interface BestWindowCardProps {
  advice: WindowAdvice;
  /** Null stands for the next 24 hours. */
  date: CalendarDate | null;
  today: CalendarDate;
  currentMinutes: number;
  isStale: boolean;
}

function WindowDetails({
  advice,
  date,
  today,
  currentMinutes,
  isStale,
}: BestWindowCardProps & { advice: BestWindow }): ReactElement {
  const isNarrow = useIsNarrow();
  const { hours, minutes, savedMinutes, count } = advice;
  const saving =
    date === null && isMeaningfulSaving(minutes, currentMinutes)
      ? translate('trends.bestTime.savedOnNow', {
          wait: formatWait(currentMinutes - minutes),
        })
      : translate('trends.bestTime.savedOnAverage', {
          wait: formatWait(savedMinutes),
        });

  return (
    <>
      <Row wraps gap="xs" justify="space-between">
        <AppText variant={isNarrow ? 'figure' : 'largeTitle'}>
          {formatHourSpan(hours[0]!.hour, hours.at(-1)!.hour)}
        </AppText>
        <WaitPill minutes={minutes} isStale={isStale} />
      </Row>
      <HeroDetail
        emphasis={
          date === null ? formatRelativeDay(hours[0]!.date, today) : undefined
        }
        text={saving}
      />
      <HeroDetail
        text={translate('trends.bestTime.basis', {
          evidence: formatEvidence(count),
        })}
      />
    </>
  );
}

export function BestWindowCard(props: BestWindowCardProps): ReactElement {
  const { advice, date } = props;
  return (
    <HeroCard style={styles.hero}>
      <AppText variant="meta" color="secondary">
        {date === null
          ? translate('trends.bestTime.titleNext24Hours')
          : translate('trends.bestTime.titleOnDay', { day: formatDay(date) })}
      </AppText>
      {advice.verdict === 'found' ? (
        <WindowDetails {...props} advice={advice} />
      ) : (
        <>
          <AppText variant="figure">
            {translate(`trends.bestTime.verdicts.${advice.verdict}`)}
          </AppText>
          <HeroDetail
            text={
              advice.verdict === 'flat'
                ? translate('trends.bestTime.explanations.flat', {
                    wait: formatApproximateWait(advice.minutes),
                  })
                : translate(`trends.bestTime.explanations.${advice.verdict}`)
            }
          />
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: spacing.md },
});

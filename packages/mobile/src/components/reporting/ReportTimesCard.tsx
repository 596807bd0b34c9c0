// The hero card of Report Wait: the resulting wait over the two times.

import { getDateInZone, MINUTE_MS } from '@wayover/shared';
import { subDays } from 'date-fns/subDays';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import {
  AppText,
  Button,
  FieldError,
  HeroCard,
  Note,
  Row,
  WaitFigure,
} from '..';
import type {
  ReportForm,
  TimeField,
} from '../../hooks/reporting/useReportForm';
import { typeScale, useHasLargeText } from '../../theme';
import { TimeTile } from './TimeTile';

/** The crossed time is labelled "now" while it is at most this old. */
const NOW_LABEL_MAX_AGE_MS = 2 * MINUTE_MS;

interface ReportTimesCardProps {
  form: ReportForm;
  timeZone: string;
  now: Date;
  onCountInstead(): void;
}

export function ReportTimesCard({
  form,
  timeZone,
  now,
  onCountInstead,
}: ReportTimesCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { check, report, setField, timeError } = form;
  const { joinedAt, crossedAt } = report;
  const problem = check && !check.isValid ? check.problem : null;
  const isCrossedNow =
    Math.abs(now.getTime() - Date.parse(crossedAt)) < NOW_LABEL_MAX_AGE_MS;
  const mayHaveJoinedYesterday =
    problem === 'crossed_before_joined' &&
    getDateInZone(new Date(joinedAt), timeZone) ===
      getDateInZone(new Date(crossedAt), timeZone);

  function renderTimeTile(field: TimeField, label: string): ReactNode {
    return (
      <TimeTile
        label={label}
        value={report[field]}
        fallbackValue={crossedAt || joinedAt}
        timeZone={timeZone}
        now={now}
        isInvalid={timeError?.field === field}
        onChange={value => setField(field, value)}
      />
    );
  }

  return (
    <HeroCard>
      <View>
        <Row justify="space-between" wraps>
          <AppText variant="control" color="secondary">
            {translate('reporting.report.youWaited')}
          </AppText>
          {form.hasTimerTimes && (
            <Note icon={Timer} text={translate('reporting.report.fromTimer')} />
          )}
        </Row>
        <View aria-live="polite" style={styles.figure}>
          {check?.isValid ? (
            <WaitFigure minutes={check.minutes} variant="hero" />
          ) : (
            <AppText variant="largeTitle">
              {translate(
                check
                  ? 'reporting.report.checkTimes'
                  : 'reporting.report.howLong'
              )}
            </AppText>
          )}
        </View>
      </View>
      <Row align="stretch" wraps={hasLargeText}>
        {renderTimeTile('joinedAt', translate('reporting.report.joined'))}
        {renderTimeTile(
          'crossedAt',
          translate(
            isCrossedNow
              ? 'reporting.report.crossedNow'
              : 'reporting.report.crossed'
          )
        )}
      </Row>
      <FieldError message={timeError?.message} />
      {mayHaveJoinedYesterday && (
        <Button
          label={translate('reporting.report.joinedYesterday')}
          variant="secondary"
          size="small"
          onPress={() =>
            setField('joinedAt', subDays(joinedAt, 1).toISOString())
          }
        />
      )}
      {problem === 'wait_too_long' && (
        <Button
          label={translate('reporting.report.countInstead')}
          variant="secondary"
          size="small"
          onPress={onCountInstead}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: typeScale.hero.lineHeight, justifyContent: 'center' },
});

// The hero of Schengen Home: days left and used, the date that matters most,
// the 180-day strip and the next day that frees up.

import {
  isCurrentStay,
  isStayExtended,
  listWindowSegments,
  type CalendarDate,
  type SchengenStatus,
  type Stay,
} from '@wayover/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Divider, Figure, HeroCard, Note, Row } from '..';
import { formatDayCount, formatStayDay } from '../../helpers/schengen/stayText';
import { translate } from '../../i18n';
import { spacing, useIsNarrow } from '../../theme';
import { BalanceRing, MIN_RING_SIZE } from './BalanceRing';
import { DotLabel } from './DotLabel';
import { FactRow } from './FactRow';
import { WindowStrip } from './WindowStrip';

/** At font scale 1. With less room beside the ring, the facts wrap under it. */
const MIN_FACTS_WIDTH = 120;

interface BalanceCardProps {
  stays: Stay[];
  status: SchengenStatus;
  today: CalendarDate;
}

function describeOutlook({ stays, status, today }: BalanceCardProps): {
  label: string;
  value: string;
} {
  if (status.daysOverLimit > 0)
    return {
      label: translate('schengen.balance.overLimit'),
      value: formatDayCount(status.daysOverLimit),
    };
  if (status.lastLegalDay)
    return {
      label: translate('schengen.balance.stayUntil'),
      value: formatStayDay(status.lastLegalDay, today),
    };
  return {
    label: translate('schengen.balance.status'),
    value: stays.some(stay => isCurrentStay(stay, today))
      ? translate('schengen.balance.onPermit')
      : translate('schengen.balance.outside'),
  };
}

export const BalanceCard = memo(function BalanceCard(
  props: BalanceCardProps
): ReactElement {
  const { stays, status, today } = props;
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const figureVariant = isNarrow ? 'title' : 'figure';
  const outlook = describeOutlook(props);

  return (
    <HeroCard>
      <Row gap={isNarrow ? 'md' : 'xl'} justify="center" wraps>
        <BalanceRing
          used={status.used}
          left={status.left}
          size={isNarrow ? MIN_RING_SIZE : 132}
        />
        <View
          style={[styles.facts, { flexBasis: MIN_FACTS_WIDTH * fontScale }]}
        >
          <View accessible>
            <DotLabel text={translate('schengen.balance.used')} />
            <Figure
              value={status.used}
              unit={translate('schengen.balance.ofLimit')}
              variant={figureVariant}
            />
          </View>
          <View accessible>
            <AppText variant="meta" color="secondary">
              {outlook.label}
            </AppText>
            <AppText
              variant={figureVariant}
              color={status.daysOverLimit > 0 ? 'error' : 'text'}
            >
              {outlook.value}
            </AppText>
          </View>
        </View>
      </Row>
      <WindowStrip segments={listWindowSegments(stays, today)} today={today} />
      <Divider />
      {status.daysOverLimit > 0 && status.lastLegalDay !== null && (
        <FactRow
          label={translate('schengen.balance.lastLegalDay')}
          value={formatStayDay(status.lastLegalDay, today)}
        />
      )}
      <FactRow
        label={translate('schengen.balance.nextFreeDay')}
        value={
          status.nextFreeDay
            ? formatStayDay(status.nextFreeDay, today)
            : translate('schengen.balance.noDaysUsed')
        }
      />
      {status.lastLegalDay !== null && isStayExtended(status, today) && (
        <Note
          text={translate('schengen.reminder.insideExtended', {
            date: formatStayDay(status.lastLegalDay, today),
          })}
        />
      )}
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  facts: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
});

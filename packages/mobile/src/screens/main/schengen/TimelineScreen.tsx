// The next 180 days, with the days left on each and the dates when days free up.

import {
  balanceOn,
  buildTimeline,
  SCHENGEN_LIMIT_DAYS,
  type TimelineDay,
} from '@wayover/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import {
  AppText,
  Divider,
  EmptyState,
  HeroCard,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { FactRow } from '../../../components/schengen/FactRow';
import { TimelineChart } from '../../../components/schengen/TimelineChart';
import { TimelineRow } from '../../../components/schengen/TimelineRow';
import { formatMonth } from '../../../helpers/format';
import {
  describeOpenStay,
  formatStayDay,
} from '../../../helpers/schengen/stayText';
import { useStays } from '../../../hooks/schengen/useStays';
import { useToday } from '../../../hooks/useNow';
import { translate } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { PlanningGate } from './PlanningGate';

const FILTERS = ['allDays', 'freeingDays'] as const;

interface MonthSection {
  key: string;
  data: TimelineDay[];
}

function groupByMonth(days: TimelineDay[]): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const day of days) {
    const key = formatMonth(day.date);
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(day);
    else sections.push({ key, data: [day] });
  }
  return sections;
}

function TimelineContent({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { stays } = useStays();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('allDays');

  const timeline = useMemo(() => buildTimeline(stays, today), [stays, today]);
  const sections = useMemo(
    () =>
      groupByMonth(
        timeline.filter(day => filter === 'allDays' || day.freesDay)
      ),
    [timeline, filter]
  );

  const { left, nextFreeDay } = balanceOn(stays, today, today);
  const recoveryDay = timeline.find(
    day => day.freesDay && day.left === SCHENGEN_LIMIT_DAYS
  );
  const subtitle =
    describeOpenStay(stays) ?? translate('schengen.timeline.subtitle');

  const header = (
    <View style={styles.header}>
      <HeroCard>
        <View accessible>
          <AppText variant="meta" color="secondary">
            {translate('schengen.balance.nextFreeDay')}
          </AppText>
          <AppText variant="largeTitle">
            {nextFreeDay
              ? formatStayDay(nextFreeDay, today)
              : translate('schengen.balance.noDaysUsed')}
          </AppText>
        </View>
        <TimelineChart timeline={timeline} />
        <Divider />
        <FactRow
          label={translate('schengen.editor.leftToday')}
          value={String(left)}
        />
        {recoveryDay && (
          <FactRow
            label={translate('schengen.timeline.allBack')}
            value={formatStayDay(recoveryDay.date, today)}
          />
        )}
      </HeroCard>
      <SegmentedControl
        isDeferred
        label={translate('schengen.timeline.filter')}
        options={FILTERS.map(value => ({
          value,
          label: translate(`schengen.timeline.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<Disclaimer />}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        keyExtractor={day => day.date}
        initialNumToRender={14}
        windowSize={5}
        stickySectionHeadersEnabled
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            title={translate('schengen.timeline.noFreeingDays')}
            message={translate('schengen.timeline.noFreeingDaysHint')}
          />
        }
        renderSectionHeader={({ section }) => (
          <AppText
            variant="control"
            weight="bold"
            role="heading"
            style={styles.month}
          >
            {section.key}
          </AppText>
        )}
        renderItem={({ item: day }) => (
          <TimelineRow day={day} isToday={day.date === today} />
        )}
      />
    </Screen>
  );
}

export function TimelineScreen(): ReactElement {
  const title = translate('schengen.timeline.title');
  return (
    <PlanningGate title={title}>
      <TimelineContent title={title} />
    </PlanningGate>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  month: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
  },
}));

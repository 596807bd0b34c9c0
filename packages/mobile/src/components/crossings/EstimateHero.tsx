// The answer of Crossing Detail: the wait, how far it can be trusted, and the
// usual wait at this hour. With an estimate, the whole card opens the Breakdown.

import {
  getAgreement,
  getWaitLevel,
  type Estimate,
  type WaitLevel,
} from '@wayover/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CurrentWait } from '../../helpers/crossings/currentWait';
import {
  formatAge,
  formatCompactWait,
  formatWaitRange,
  joinSpoken,
} from '../../helpers/format';
import { translate } from '../../i18n';
import { radii, spacing, useIsNarrow, waitColors } from '../../theme';
import {
  AppText,
  Badge,
  FigureTile,
  HeroCard,
  Icon,
  Note,
  Row,
  WaitFigure,
} from '..';
import { TendencyLabel } from './TendencyLabel';

/** A higher range is written with hours, and needs smaller type to fit its tile. */
const MAX_SHORT_RANGE_MINUTES = 60;

interface EstimateHeroProps {
  wait: CurrentWait;
  estimate: Estimate;
  usualMinutes: number | null;
  now: Date;
  onPress: () => void;
}

function formatSources({ reportCount, readingCount }: Estimate): string {
  return joinSpoken(
    reportCount > 0 &&
      translate('crossings.detail.reports', { count: reportCount }),
    readingCount > 0 &&
      translate('crossings.detail.readings', { count: readingCount })
  );
}

function formatCaution(estimate: Estimate): string | null {
  const agreement = getAgreement(estimate);
  if (agreement === 'consistent') return null;
  if (agreement === 'conflicting')
    return translate('crossings.detail.conflicting');
  return translate(
    estimate.reportCount > 0
      ? 'crossings.detail.singleReport'
      : 'crossings.detail.singleReading'
  );
}

export function EstimateHero({
  wait,
  estimate,
  usualMinutes,
  now,
  onPress,
}: EstimateHeroProps): ReactElement {
  const isNarrow = useIsNarrow();
  const { minutes } = estimate;
  // A range of one value would read as a second, different estimate.
  const range =
    estimate.range?.low === estimate.range?.high ? null : estimate.range;
  const level = getWaitLevel(minutes);
  const statusLabel = wait.isStale
    ? translate('crossings.detail.notLive')
    : translate(`common.waitLevels.${level}`);
  const age = formatAge(estimate.newestInputAt, now);
  const sources = formatSources(estimate);
  const caution = formatCaution(estimate);
  const tileVariant =
    isNarrow || (range && range.high > MAX_SHORT_RANGE_MINUTES)
      ? 'heading'
      : 'title';

  const spokenLabel = joinSpoken(
    formatCompactWait(minutes),
    statusLabel,
    wait.tendency && translate(`crossings.tendencies.${wait.tendency}`),
    range &&
      `${formatWaitRange(range.low, range.high)}: ${translate('crossings.detail.mostWaits')}`,
    usualMinutes !== null &&
      `${formatCompactWait(usualMinutes)}: ${translate('crossings.detail.usual')}`,
    caution,
    age,
    sources,
    translate('crossings.detail.openBreakdown')
  );

  return (
    <HeroCard aria-label={spokenLabel} onPress={onPress}>
      <Row justify="space-between" wraps>
        <WaitFigure
          minutes={minutes}
          isCompact
          color={wait.isStale ? 'secondary' : 'text'}
          variant={isNarrow ? 'hero' : 'display'}
        />
        <View style={styles.status}>
          {wait.isStale ? (
            <Badge icon={Clock} label={statusLabel} />
          ) : (
            <LevelBadge level={level} label={statusLabel} />
          )}
          {wait.tendency && (
            <TendencyLabel tendency={wait.tendency} variant="row" />
          )}
        </View>
      </Row>
      {(range || usualMinutes !== null) && (
        <Row>
          {range && (
            <FigureTile
              align="left"
              label={translate('crossings.detail.mostWaits')}
              value={
                <WaitFigure
                  minutes={range.low}
                  highMinutes={range.high}
                  variant={tileVariant}
                />
              }
            />
          )}
          {usualMinutes !== null && (
            <FigureTile
              align="left"
              label={translate('crossings.detail.usual')}
              value={
                <WaitFigure
                  minutes={usualMinutes}
                  isCompact
                  variant={tileVariant}
                />
              }
            />
          )}
        </Row>
      )}
      {caution !== null && <Note icon={Info} text={caution} color="text" />}
      <Row style={styles.footer}>
        <Icon icon={Clock} size={16} />
        <AppText variant="meta" color="secondary" style={styles.sources}>
          <AppText variant="meta" weight="semibold">
            {age}
          </AppText>
          {` · ${sources}`}
        </AppText>
        <Icon icon={ChevronRight} color="accent" />
      </Row>
    </HeroCard>
  );
}

function LevelBadge({
  level,
  label,
}: {
  level: WaitLevel;
  label: string;
}): ReactElement {
  const { fill, text } = waitColors[level];
  return (
    <View style={[styles.levelBadge, { backgroundColor: fill }]}>
      <AppText variant="control" weight="bold" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.sm },
  levelBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  footer: { gap: 6 },
  sources: { flex: 1 },
});

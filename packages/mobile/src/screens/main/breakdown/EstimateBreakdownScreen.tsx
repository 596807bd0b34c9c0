// Estimate Breakdown: every input behind one estimate, and how much each counts.

import ClockFading from 'lucide-react-native/icons/clock-fading';
import type { ReactElement } from 'react';

import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { BreakdownHero } from '../../../components/breakdown/BreakdownHero';
import { WaitsFreshnessBanner } from '../../../components/crossings/WaitsFreshnessBanner';
import { DirectionSheet } from '../../../components/reporting/DirectionSheet';
import { listBreakdownInputs } from '../../../helpers/breakdown/breakdownInputs';
import { formatSeries, formatWait } from '../../../helpers/format';
import { useBreakdown } from '../../../hooks/crossings/useBreakdown';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useDirectionPrompt } from '../../../hooks/reporting/useDirectionPrompt';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { BreakdownList } from './BreakdownList';

export function EstimateBreakdownScreen(): ReactElement {
  const navigation = useStackNavigation();
  const series = useRouteParams<'EstimateBreakdown'>();
  const crossing = useCrossing(series.crossingId);
  const breakdown = useBreakdown(series);
  const directionPrompt = useDirectionPrompt(series);
  const { data, wait, now, asOf, freshness } = breakdown;

  const header = (
    <>
      <ScreenHeader
        title={
          wait.minutes === null
            ? translate('breakdown.titleWithoutEstimate')
            : translate('breakdown.title', { wait: formatWait(wait.minutes) })
        }
        subtitle={crossing && formatSeries(crossing, series)}
      />
      {data && <WaitsFreshnessBanner {...breakdown} />}
    </>
  );

  if (!data) {
    return (
      <Screen header={header}>
        {freshness === 'fresh' ? (
          <BreakdownSkeleton />
        ) : (
          <ErrorState onRetry={breakdown.refetch} />
        )}
      </Screen>
    );
  }
  if (wait.minutes === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ClockFading}
          title={translate('common.noRecentData')}
          message={translate('breakdown.noInputs')}
          action={{
            label: translate('crossings.detail.reportWait'),
            onPress: () =>
              directionPrompt.runWithDirection(params =>
                navigation.navigate('ReportWait', params)
              ),
          }}
        />
        {crossing && (
          <DirectionSheet crossing={crossing} prompt={directionPrompt} />
        )}
      </Screen>
    );
  }

  const inputs = listBreakdownInputs(data);
  const plotEnd = wait.isStale && asOf ? asOf : now;
  return (
    <Screen header={header} isScrollable={false}>
      <BreakdownList
        header={
          <BreakdownHero
            inputs={inputs}
            estimateMinutes={wait.minutes}
            endTimeMs={plotEnd.getTime()}
            isStale={wait.isStale}
          />
        }
        inputs={inputs}
        now={now}
      />
    </Screen>
  );
}

function BreakdownSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={304} radius="sheet" />
      <Skeleton height={22} width={140} />
      <Skeleton height={88} />
      <Skeleton height={22} width={140} />
      <Skeleton height={88} />
    </>
  );
}

// Warns before a purchase that Trends has little or nothing for `series`.

import {
  HOURS_PER_DAY,
  MIN_EVIDENCE_COUNT,
  type Series,
} from '@wayover/shared';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { toSeriesInput } from '../../../hooks/trends/seriesInput';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { translate } from '../../../i18n';

/** With fewer inputs, some hours of the day must be thin evidence. */
const MIN_FULL_HISTORY_COUNT = HOURS_PER_DAY * MIN_EVIDENCE_COUNT;

export function ThinHistoryBanner({
  series,
}: {
  series: Series;
}): ReactElement | null {
  const crossing = useCrossing(series.crossingId);
  const { data } = useApiQuery('getUsualWait', toSeriesInput(series));
  if (!crossing || !data || data.inputCount >= MIN_FULL_HISTORY_COUNT)
    return null;

  const coverage = data.inputCount === 0 ? 'none' : 'thin';
  return (
    <Banner
      tone="accent"
      icon={ChartNoAxesColumn}
      title={translate(`plans.history.${coverage}.title`, {
        name: crossing.name,
      })}
      message={translate(`plans.history.${coverage}.message`, {
        count: data.inputCount,
      })}
    />
  );
}

// Shows on every tab that a timer is running, and that reports are unsent.

import { SECOND_MS } from '@wayover/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Banner } from '../../../components';
import { StatusStrip } from '../../../components/reporting/StatusStrip';
import {
  formatElapsed,
  getElapsedMs,
  type QueueTimer,
} from '../../../helpers/reporting/queueTimer';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useQueueTimer } from '../../../hooks/reporting/useQueueTimer';
import { useUnsentSummary } from '../../../hooks/reporting/useUnsentSummary';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

const UNSENT_ICONS = { neutral: CloudUpload, error: CircleAlert };

function TimerStrip({ timer }: { timer: QueueTimer }): ReactNode {
  const navigation = useStackNavigation();
  const crossing = useCrossing(timer.series.crossingId);
  const now = useNow(SECOND_MS);

  return (
    <StatusStrip
      tone="accent"
      icon={Timer}
      title={translate(
        timer.crossedAtMs === null
          ? 'reporting.timer.title'
          : 'reporting.timer.notReported'
      )}
      subtitle={crossing?.name}
      figure={formatElapsed(getElapsedMs(timer, now))}
      onPress={() => navigation.navigate('QueueTimer')}
    />
  );
}

export function ReportingStrips(): ReactNode {
  const navigation = useStackNavigation();
  const { timer } = useQueueTimer();
  const unsent = useUnsentSummary();

  return (
    <>
      {unsent && (
        <StatusStrip
          tone={unsent.tone}
          icon={UNSENT_ICONS[unsent.tone]}
          title={unsent.message}
          onPress={() => navigation.navigate('MyReports')}
        />
      )}
      {timer && <TimerStrip timer={timer} />}
    </>
  );
}

/** The unsent notice for a screen without the tab bar. */
export function UnsentReportsBanner(): ReactNode {
  const navigation = useStackNavigation();
  const unsent = useUnsentSummary();
  if (!unsent) return null;

  return (
    <Banner
      {...unsent}
      icon={UNSENT_ICONS[unsent.tone]}
      action={{
        label: translate('reporting.mine.view'),
        onPress: () => navigation.navigate('MyReports'),
      }}
    />
  );
}

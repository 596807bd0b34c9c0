// Starts and stops following a series, and reports the outcome in a toast.

import { getSeriesKey, type Series } from '@wayover/shared';

import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { formatClockTime } from '../../helpers/format';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import {
  getEndTimeMs,
  startFollow,
  stopFollow,
} from '../../services/follow/followCard';
import { followStore } from '../../services/follow/followStore';
import { useCrossing } from '../crossings/useCrossings';
import { useErrorToast } from '../useErrorToast';
import { useStore } from '../useStore';

interface FollowControls {
  isFollowing: boolean;
  startFollowing(): Promise<void>;
  stopFollowing(): Promise<void>;
}

/** The crossing of `series` must be in the catalogue. */
export function useFollow(series: Series): FollowControls {
  const services = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const crossing = useCrossing(series.crossingId)!;
  const [follow] = useStore(followStore);
  const { lockScreen, notifications } = services.ports;

  async function startIfPermitted(): Promise<void> {
    const permission = await lockScreen.requestPermission();
    if (permission !== 'granted') {
      const settingsAction = {
        label: translate('follow.openSettings'),
        onPress: () => notifications.openSettings().catch(logError),
      };
      showToast({
        message: translate(`follow.${permission}`),
        tone: 'neutral',
        action: permission === 'denied' ? settingsAction : undefined,
      });
      return;
    }
    await startFollow(services, crossing, series);
    const time = formatClockTime(getEndTimeMs(services, services.clock.now()));
    showToast({ message: translate('follow.started', { time }) });
  }

  return {
    isFollowing:
      follow !== null &&
      getSeriesKey(follow.registration) === getSeriesKey(series),
    startFollowing: () =>
      startIfPermitted().catch(error => {
        logError(error);
        showToast({ message: translate('follow.failed'), tone: 'error' });
      }),
    stopFollowing: () =>
      stopFollow(services).then(
        () =>
          showToast({ message: translate('follow.stopped'), tone: 'neutral' }),
        showError
      ),
  };
}

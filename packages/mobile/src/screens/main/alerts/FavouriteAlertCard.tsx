// One favourite on Alerts: its current wait, its switch and its alert settings.

import {
  DIRECTIONS,
  getRouteCountries,
  MAX_ALERT_THRESHOLD_MIN,
  type AlertSettings,
  type Crossing,
  type Direction,
  type Favourite,
  type Series,
} from '@wayover/shared';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FlagPair,
  ListRow,
  SegmentedControl,
  Stepper,
  SwitchRow,
  WaitPill,
} from '../../../components';
import { VehicleChoice } from '../../../components/crossings/VehicleChoice';
import { describeWait } from '../../../helpers/crossings/crossingText';
import type { CurrentWait } from '../../../helpers/crossings/currentWait';
import {
  formatAge,
  formatDirection,
  formatWait,
  getCountryName,
  joinDetails,
  preventWrapping,
} from '../../../helpers/format';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';

const FINE_STEP_MINUTES = 5;
const COARSE_STEP_MINUTES = 15;

interface FavouriteAlertCardProps {
  crossing: Crossing;
  favourite: Favourite;
  isPremium: boolean;
  now: Date;
  getWait: (series: Series) => CurrentWait;
  onChange: (settings: Partial<AlertSettings>) => void;
}

/** Above an hour the threshold moves in quarter hours. */
function snapThreshold(previousMinutes: number, minutes: number): number {
  if (minutes <= 60) return minutes;
  const round = minutes > previousMinutes ? Math.ceil : Math.floor;
  return round(minutes / COARSE_STEP_MINUTES) * COARSE_STEP_MINUTES;
}

function AlertControls({
  crossing,
  favourite,
  onChange,
}: Pick<
  FavouriteAlertCardProps,
  'crossing' | 'favourite' | 'onChange'
>): ReactElement {
  const styles = useStyles();
  const buildOption = (
    direction: Direction
  ): { value: Direction; label: string } => ({
    value: direction,
    label: translate('alerts.waits.towards', {
      country: getCountryName(
        getRouteCountries(crossing, direction).destination
      ),
    }),
  });

  return (
    <View style={styles.controls}>
      <Stepper
        label={translate('alerts.waits.threshold')}
        unit={translate('alerts.waits.thresholdUnit')}
        value={favourite.alertThresholdMin}
        onChange={minutes =>
          onChange({
            alertThresholdMin: snapThreshold(
              favourite.alertThresholdMin,
              minutes
            ),
          })
        }
        min={FINE_STEP_MINUTES}
        max={MAX_ALERT_THRESHOLD_MIN}
        step={FINE_STEP_MINUTES}
      />
      <SegmentedControl<Direction | 'either'>
        label={translate('alerts.waits.direction')}
        options={[
          { value: 'either', label: translate('alerts.waits.eitherDirection') },
          buildOption('BtoA'),
          buildOption('AtoB'),
        ]}
        value={favourite.alertDirection ?? 'either'}
        onChange={choice =>
          onChange({ alertDirection: choice === 'either' ? null : choice })
        }
      />
      <VehicleChoice
        value={favourite.alertVehicle}
        onChange={alertVehicle => onChange({ alertVehicle })}
      />
    </View>
  );
}

export function FavouriteAlertCard({
  crossing,
  favourite,
  isPremium,
  now,
  getWait,
  onChange,
}: FavouriteAlertCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { alertsOn, alertDirection, alertVehicle, alertThresholdMin } =
    favourite;

  const { series, wait } = (alertDirection ? [alertDirection] : DIRECTIONS)
    .map(direction => ({
      crossingId: crossing.id,
      direction,
      vehicle: alertVehicle,
    }))
    .map(candidate => ({ series: candidate, wait: getWait(candidate) }))
    .reduce((longest, other) =>
      (longest.wait.minutes ?? -1) > (other.wait.minutes ?? -1)
        ? longest
        : other
    );

  const hasWait = wait.minutes !== null;

  function describeAlert(): string {
    if (!alertsOn) return translate('alerts.waits.toggleOff');
    return isPremium
      ? translate('alerts.waits.toggleOn', {
          wait: formatWait(alertThresholdMin),
        })
      : translate('alerts.waits.togglePaused');
  }

  return (
    <View
      role="group"
      style={styles.card}
      aria-label={translate('alerts.waits.toggleFor', {
        crossing: crossing.name,
      })}
    >
      <ListRow
        title={crossing.name}
        subtitle={joinDetails(
          formatDirection(crossing, series.direction),
          preventWrapping(
            hasWait && wait.estimate
              ? formatAge(wait.estimate.newestInputAt, now)
              : describeWait(wait)
          )
        )}
        leading={
          <FlagPair {...getRouteCountries(crossing, series.direction)} />
        }
        trailing={
          hasWait && <WaitPill minutes={wait.minutes} isStale={wait.isStale} />
        }
        hasChevron={false}
        onPress={() => navigation.navigate('CrossingDetail', series)}
      />
      <SwitchRow
        icon={isPremium ? undefined : Lock}
        title={translate('alerts.waits.toggle')}
        subtitle={describeAlert()}
        value={alertsOn}
        onChange={isOn => onChange({ alertsOn: isOn })}
        hasDivider={false}
      />
      {alertsOn && (
        <AlertControls
          crossing={crossing}
          favourite={favourite}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
}));

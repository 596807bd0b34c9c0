// One entry of My reports: what it says, its state and what can be done with it.

import {
  getRouteCountries,
  type NewReading,
  type NewReport,
} from '@wayover/shared';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagIcon from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import {
  AppText,
  Badge,
  Button,
  Card,
  FlagPair,
  Row,
  type ButtonAction,
} from '..';
import {
  formatDirection,
  formatTimestamp,
  joinDetails,
  joinSpoken,
} from '../../helpers/format';
import {
  getInputTime,
  summariseInput,
} from '../../helpers/reporting/describeInput';
import { useCrossing } from '../../hooks/crossings/useCrossings';
import { MIN_TARGET_SIZE, spacing } from '../../theme';

const STATE_BADGES = {
  pending: { tone: 'accent', icon: Clock },
  refused: { tone: 'error', icon: CircleAlert },
  active: { tone: 'good', icon: Check },
  flagged: { tone: 'neutral', icon: FlagIcon },
  hidden: { tone: 'neutral', icon: EyeOff },
  withdrawn: { tone: 'neutral', icon: Undo2 },
} as const;

interface OwnInputCardProps {
  /** Null for another kind of change, which `fallbackTitle` then names. */
  input: NewReport | NewReading | null;
  fallbackTitle?: string;
  state: keyof typeof STATE_BADGES;
  message?: string;
  actions: ButtonAction[];
  now: Date;
}

export function OwnInputCard({
  input,
  fallbackTitle,
  state,
  message,
  actions,
  now,
}: OwnInputCardProps): ReactNode {
  const crossing = useCrossing(input?.crossingId);
  const title = crossing?.name ?? input?.crossingId ?? fallbackTitle;
  const summary =
    input &&
    joinDetails(
      summariseInput(input),
      formatTimestamp(getInputTime(input), now)
    );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {input && crossing && (
          <FlagPair {...getRouteCountries(crossing, input.direction)} />
        )}
        <View accessible style={styles.text}>
          <AppText variant="row">{title}</AppText>
          {input && crossing && (
            <AppText variant="meta" color="secondary">
              {joinDetails(
                formatDirection(crossing, input.direction),
                translate(`common.vehicles.${input.vehicle}`)
              )}
            </AppText>
          )}
          {summary ? (
            <AppText variant="control" weight="semibold">
              {summary}
            </AppText>
          ) : null}
        </View>
      </Row>
      {message ? (
        <AppText
          variant="meta"
          color={state === 'refused' ? 'error' : 'secondary'}
        >
          {message}
        </AppText>
      ) : null}
      <Row justify="space-between" wraps style={styles.footer}>
        <View>
          <Badge
            label={translate(`reporting.mine.states.${state}`)}
            {...STATE_BADGES[state]}
          />
        </View>
        <Row gap="lg">
          {actions.map(action => (
            <Button
              key={action.label}
              variant="link"
              aria-label={joinSpoken(action.label, title, summary)}
              {...action}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  text: { flex: 1 },
  footer: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
});

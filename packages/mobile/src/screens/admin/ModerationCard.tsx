// One flagged item in its context, with Hide and Keep.

import type {
  ModeratedWait,
  ModerationDecision,
  ModerationItem,
  Review,
} from '@wayover/shared';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';

import {
  Badge,
  Button,
  Card,
  Columns,
  FigureTile,
  ListRow,
  Note,
  Row,
  WaitFigure,
} from '../../components';
import { ReviewRow } from '../../components/community/ReviewRow';
import {
  formatDirection,
  formatTimestamp,
  joinDetails,
} from '../../helpers/format';
import { useCommunityActions } from '../../hooks/community/useCommunityActions';
import { useReviewDisplay } from '../../hooks/community/useReviewDisplay';
import { useCrossing } from '../../hooks/crossings/useCrossings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { translate } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

const DECISION_BUTTONS = [
  { decision: 'hide', variant: 'destructive', icon: EyeOff },
  { decision: 'keep', variant: 'secondary', icon: Check },
] as const;

interface ModerationCardProps {
  item: ModerationItem;
  /** Offers only the opposite of the last decision. */
  isDecided: boolean;
  now: Date;
}

function ReviewContext({
  review,
  now,
}: {
  review: Review;
  now: Date;
}): ReactElement {
  return <ReviewRow {...useReviewDisplay(review, now)} />;
}

function WaitContext({
  wait,
  now,
}: {
  wait: ModeratedWait;
  now: Date;
}): ReactElement {
  const crossing = useCrossing(wait.crossingId);
  return (
    <>
      <Note
        color="text"
        text={joinDetails(
          crossing && formatDirection(crossing, wait.direction),
          translate(`common.vehicles.${wait.vehicle}`),
          formatTimestamp(wait.observedAt, now),
          wait.carsQueueing !== null &&
            wait.lanesOpen !== null &&
            translate('community.moderation.queueCount', {
              cars: wait.carsQueueing,
              count: wait.lanesOpen,
            })
        )}
      />
      <Columns>
        <FigureTile
          label={translate('community.moderation.thisWait')}
          value={<WaitFigure minutes={wait.minutes} variant="title" />}
        />
        {wait.nearbyMedianMinutes !== null && (
          <FigureTile
            label={translate('community.moderation.nearby', {
              count: wait.nearbyCount,
            })}
            value={
              <WaitFigure minutes={wait.nearbyMedianMinutes} variant="title" />
            }
          />
        )}
      </Columns>
    </>
  );
}

function FlagSummary({ item }: { item: ModerationItem }): ReactElement {
  return (
    <Row gap="xs" wraps>
      {item.flagCount > 0 && (
        <Badge
          tone="error"
          icon={FlagIcon}
          label={translate('community.moderation.flags', {
            count: item.flagCount,
          })}
        />
      )}
      {item.isWordFilterMatch && (
        <Badge
          tone="error"
          label={translate('community.moderation.wordFilter')}
        />
      )}
      {item.flagReasons.map(reason => (
        <Badge
          key={reason}
          label={translate(`community.actions.reasons.${reason}`)}
        />
      ))}
    </Row>
  );
}

export function ModerationCard({
  item,
  isDecided,
  now,
}: ModerationCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { decideItem } = useCommunityActions();
  const [pendingDecision, setPendingDecision] = useState<ModerationDecision>();
  const { crossingId, review, wait, lastDecision } = item;
  const crossing = useCrossing(crossingId);
  const buttons = DECISION_BUTTONS.filter(
    ({ decision }) => !isDecided || decision !== lastDecision?.decision
  );

  async function submitDecision(decision: ModerationDecision): Promise<void> {
    setPendingDecision(decision);
    await decideItem(item, decision);
    setPendingDecision(undefined);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={crossing?.name ?? crossingId}
        subtitle={translate(`community.moderation.kinds.${item.kind}`)}
        onPress={() =>
          navigation.navigate('CrossingDetail', {
            crossingId,
            direction: wait?.direction,
            vehicle: wait?.vehicle,
          })
        }
      />
      {review && <ReviewContext review={review} now={now} />}
      {wait && <WaitContext wait={wait} now={now} />}
      {!isDecided && <FlagSummary item={item} />}
      {lastDecision && (
        <Note
          text={translate(
            `community.moderation.decidedBy.${lastDecision.decision}`,
            {
              moderator:
                lastDecision.moderatorEmail ??
                translate('community.moderation.formerModerator'),
              time: formatTimestamp(lastDecision.decidedAt, now),
            }
          )}
        />
      )}
      <Row>
        {buttons.map(({ decision, variant, icon }) => (
          <Button
            key={decision}
            label={translate(`community.moderation.decisions.${decision}`)}
            variant={variant}
            size="small"
            icon={icon}
            isLoading={pendingDecision === decision}
            onPress={() => submitDecision(decision)}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // In the dark scheme `card` equals `fill`, which would hide the tiles and badges.
  card: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: colors.page,
  },
  button: { flex: 1 },
}));

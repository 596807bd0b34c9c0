// A trend's overall mean between its best and peak buckets, or beside the
// reason why it has none.

import { rankBuckets, type Trend } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatBucketLabel } from '../../helpers/trends/trendText';
import { translate } from '../../i18n';
import { AppText } from '../AppText';
import { Tile } from '../Card';
import { WaitFigure } from '../Figure';
import { Row } from '../Row';

interface MeanTileProps {
  label: string;
  minutes: number;
}

function MeanTile({ label, minutes }: MeanTileProps): ReactElement {
  return (
    <Tile style={styles.mean}>
      <WaitFigure minutes={minutes} isCompact align="center" />
      <AppText variant="meta" color="secondary" align="center">
        {label}
      </AppText>
    </Tile>
  );
}

/** `trend` must have at least one input. */
export function HistorySummary({ trend }: { trend: Trend }): ReactElement {
  const ranking = rankBuckets(trend.buckets);
  const overallTile = (
    <MeanTile
      label={translate(`trends.history.overall.${trend.groupBy}`)}
      minutes={trend.overall.meanMinutes!}
    />
  );

  if (ranking.verdict !== 'ranked') {
    return (
      <Row align="stretch">
        {overallTile}
        <Tile style={styles.verdict}>
          <AppText variant="meta" color="secondary">
            {translate(`trends.history.verdicts.${ranking.verdict}`)}
          </AppText>
        </Tile>
      </Row>
    );
  }

  const renderRankTile = (rank: 'best' | 'peak'): ReactElement => (
    <MeanTile
      label={translate(`trends.history.${rank}`, {
        period: formatBucketLabel(trend, ranking[rank]),
      })}
      minutes={ranking[rank].meanMinutes!}
    />
  );
  return (
    <Row align="stretch">
      {renderRankTile('best')}
      {overallTile}
      {renderRankTile('peak')}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Less padding than a FigureTile, so that "Peak, 29 Jun" fits at 320 pt.
  mean: { flex: 1, paddingHorizontal: 2 },
  verdict: { flex: 2, justifyContent: 'center' },
});

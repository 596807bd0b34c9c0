// The estimate above the dot plot of its inputs, with the plot's legend.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { translate } from '../../i18n';
import { useIsNarrow } from '../../theme';
import { AppText, HeroCard, Row, WaitFigure } from '..';
import { DotPlot, ESTIMATE_LINE_STYLE, type DotPlotProps } from './DotPlot';
import { InputMark } from './InputMark';

const LEGEND_LINE_WIDTH = 14;

export function BreakdownHero(props: DotPlotProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <HeroCard>
      <Row justify="space-between" gap="xs" wraps={isNarrow}>
        <WaitFigure
          minutes={props.estimateMinutes}
          variant="hero"
          color={props.isStale ? 'secondary' : 'text'}
          isCompact
        />
        <AppText
          variant="meta"
          color="secondary"
          style={isNarrow ? styles.stackedSummary : styles.summary}
        >
          {translate('breakdown.summary', { count: props.inputs.length })}
        </AppText>
      </Row>
      <DotPlot {...props} />
      <Row wraps gap="lg" style={styles.legend}>
        <LegendItem
          mark={<InputMark kind="reading" />}
          label={translate('breakdown.plot.kinds.reading')}
        />
        <LegendItem
          mark={<InputMark kind="report" />}
          label={translate('breakdown.plot.kinds.report')}
        />
        <LegendItem
          mark={
            <Svg aria-hidden width={LEGEND_LINE_WIDTH} height={2}>
              <Line
                {...ESTIMATE_LINE_STYLE}
                x2={LEGEND_LINE_WIDTH}
                y1={1}
                y2={1}
              />
            </Svg>
          }
          label={translate('breakdown.plot.estimate')}
        />
      </Row>
    </HeroCard>
  );
}

function LegendItem({
  mark,
  label,
}: {
  mark: ReactElement;
  label: string;
}): ReactElement {
  return (
    <Row style={styles.legendItem}>
      {mark}
      <AppText variant="meta">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, textAlign: 'right' },
  stackedSummary: { width: '100%' },
  legend: { rowGap: 0 },
  legendItem: { gap: 6 },
});

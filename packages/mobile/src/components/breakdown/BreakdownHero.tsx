// The estimate above the dot plot of its inputs, with the plot's legend.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../theme';
import { AppText, HeroCard, Row, WaitFigure } from '..';
import { DotPlot, ESTIMATE_LINE_STYLE, type DotPlotProps } from './DotPlot';
import { InputMark } from './InputMark';

const LEGEND_LINE_WIDTH = 14;

export function BreakdownHero(props: DotPlotProps): ReactElement {
  const { t } = useTranslation();
  const inputCount = props.inputs.length;
  return (
    <HeroCard>
      <Row justify="space-between" gap="md">
        <WaitFigure minutes={props.estimateMinutes} variant="hero" isCompact />
        <AppText
          variant="meta"
          color="secondary"
          align="right"
          style={styles.summary}
        >
          {t('breakdown.summary', { count: inputCount })}
        </AppText>
      </Row>
      <DotPlot {...props} />
      <Row wraps style={styles.legend}>
        <LegendItem
          mark={<InputMark kind="reading" />}
          label={t('breakdown.plot.kinds.reading')}
        />
        <LegendItem
          mark={<InputMark kind="report" />}
          label={t('breakdown.plot.kinds.report')}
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
          label={t('breakdown.plot.estimate')}
        />
        {inputCount > 1 && (
          <AppText variant="meta" color="secondary">
            {t('breakdown.plot.sizeHint')}
          </AppText>
        )}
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
  summary: { flex: 1 },
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { gap: 6 },
});

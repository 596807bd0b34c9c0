// The grouping, range and source of the History chart.

import {
  TREND_GROUPINGS,
  TREND_RANGES,
  TREND_SOURCES,
  type TrendOptions,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { spacing, useIsNarrow } from '../../theme';
import { AppText } from '../AppText';
import type { ChoiceProps, ChoiceValue } from '../choice';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';

interface HistoryOptionsProps {
  options: TrendOptions;
  onChange: (options: TrendOptions) => void;
}

function OptionRow<Value extends ChoiceValue>(
  choice: ChoiceProps<Value>
): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row>
      {!isNarrow && (
        <AppText
          aria-hidden
          variant="meta"
          color="secondary"
          style={styles.label}
        >
          {choice.label}
        </AppText>
      )}
      <SegmentedControl {...choice} isDeferred style={styles.control} />
    </Row>
  );
}

export function HistoryOptions({
  options,
  onChange,
}: HistoryOptionsProps): ReactElement {
  return (
    <View style={styles.rows}>
      <OptionRow
        label={translate('trends.history.groupLabel')}
        options={TREND_GROUPINGS.map(value => ({
          value,
          label: translate(`trends.history.groupings.${value}`),
        }))}
        value={options.groupBy}
        onChange={groupBy => onChange({ ...options, groupBy })}
      />
      <OptionRow
        label={translate('trends.history.rangeLabel')}
        options={TREND_RANGES.map(value => ({
          value,
          label: translate('common.days', { count: value }),
        }))}
        value={options.range}
        onChange={range => onChange({ ...options, range })}
      />
      <OptionRow
        label={translate('trends.history.sourceLabel')}
        options={TREND_SOURCES.map(value => ({
          value,
          label: translate(`trends.history.sources.${value}`),
        }))}
        value={options.source}
        onChange={source => onChange({ ...options, source })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  label: { minWidth: 34 },
  control: { flex: 1 },
});

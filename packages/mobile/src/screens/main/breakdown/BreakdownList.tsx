// The body of Estimate Breakdown: the plot, the two lists and the method.

import type { WaitInputKind } from '@wayover/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Note, SectionHeading } from '../../../components';
import { InputMark } from '../../../components/breakdown/InputMark';
import { InputRow } from '../../../components/breakdown/InputRow';
import {
  findCommonThroughput,
  getMaxWeight,
  type BreakdownInput,
} from '../../../helpers/breakdown/breakdownInputs';
import { useInputCorrection } from '../../../hooks/breakdown/useInputCorrection';
import { translate } from '../../../i18n';
import { spacing } from '../../../theme';

const SECTION_KINDS: WaitInputKind[] = ['reading', 'report'];
const INITIAL_ROW_COUNT = 8;

interface BreakdownListProps {
  header: ReactElement;
  inputs: BreakdownInput[];
  now: Date;
}

export function BreakdownList({
  header,
  inputs,
  now,
}: BreakdownListProps): ReactElement {
  const { isOwnInput, correctInput } = useInputCorrection();
  const maxWeight = getMaxWeight(inputs);
  const commonThroughput = findCommonThroughput(inputs);
  const sections = SECTION_KINDS.map(kind => ({
    key: kind,
    data: inputs.filter(input => input.kind === kind),
  }));

  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section: { key: kind, data } }) => (
        <View style={styles.sectionHeading}>
          <SectionHeading
            leading={<InputMark kind={kind} />}
            title={translate(`breakdown.sections.${kind}`)}
            note={
              data.length > 0
                ? translate('breakdown.shareHeading')
                : translate('breakdown.emptySection')
            }
          />
        </View>
      )}
      renderItem={({ item }) => (
        <InputRow
          input={item}
          maxWeight={maxWeight}
          now={now}
          isOwn={isOwnInput(item)}
          showsThroughput={commonThroughput === null}
          onPress={() => correctInput(item)}
        />
      )}
      ListFooterComponent={
        <View style={styles.notes}>
          <Note icon={Info} text={translate('breakdown.method')} />
          {commonThroughput !== null && (
            <Note
              icon={CarFront}
              text={translate('breakdown.throughput', {
                count: commonThroughput,
              })}
            />
          )}
          <Note icon={Flag} text={translate('breakdown.correctionHint')} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's margin, so the scroll indicator is at the screen's edge.
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionHeading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  notes: { gap: spacing.sm, paddingTop: spacing.md },
});

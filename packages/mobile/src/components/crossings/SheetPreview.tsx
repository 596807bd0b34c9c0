// What the lowered sheet shows under the map: the vehicle filter and a few
// crossings, or an invitation to make the first report.

import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrossingItem } from '../../helpers/crossings/crossingItems';
import {
  selectPreviewSection,
  type ListSection,
} from '../../helpers/crossings/listSections';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { Banner, BarTextProvider, Button, Row, Skeleton } from '..';
import { CrossingRow } from './CrossingRow';
import { SectionTitle } from './SectionTitle';

interface SheetPreviewProps {
  sections: ListSection[];
  rowCount: number;
  now: Date;
  isLoading: boolean;
  /** A fresh response holds no wait at any crossing. */
  hasNoWaits: boolean;
  isLocating: boolean;
  vehicleFilter: ReactNode;
  onOpenItem: (item: CrossingItem) => void;
  onFindNearest: () => void;
}

export function SheetPreview({
  sections,
  rowCount,
  now,
  isLoading,
  hasNoWaits,
  isLocating,
  vehicleFilter,
  onOpenItem,
  onFindNearest,
}: SheetPreviewProps): ReactElement {
  const section = useMemo(() => selectPreviewSection(sections), [sections]);
  const items =
    section?.items.slice(0, hasNoWaits ? Math.min(1, rowCount) : rowCount) ??
    [];

  function renderRows(): ReactNode {
    if (isLoading)
      return Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.block}>
          <Skeleton height={46} />
        </View>
      ));
    if (!section)
      return (
        <View style={styles.block}>
          <Button
            label={translate('crossings.firstReport.action')}
            size="small"
            isLoading={isLocating}
            onPress={onFindNearest}
          />
        </View>
      );
    return items.map((item, index) => (
      <CrossingRow
        key={item.crossing.id}
        item={item}
        now={now}
        isCompact
        hasDivider={index < items.length - 1}
        onPress={onOpenItem}
      />
    ));
  }

  return (
    <View style={styles.preview}>
      <Row align="flex-start">
        {rowCount > 0 && (
          <View style={styles.title}>
            <SectionTitle name={section?.name ?? 'latest'} />
          </View>
        )}
        <Row style={styles.filter}>{vehicleFilter}</Row>
      </Row>
      {hasNoWaits && !isLoading && (
        <View style={styles.banner}>
          <BarTextProvider>
            <Banner
              tone="accent"
              icon={Timer}
              title={translate('crossings.firstReport.title')}
              message={translate('crossings.firstReport.message')}
            />
          </BarTextProvider>
        </View>
      )}
      {renderRows()}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  title: { flexGrow: 4, flexShrink: 1, paddingTop: spacing.xs },
  filter: { flexGrow: 1, flexBasis: 168 },
  banner: { paddingTop: spacing.sm },
  block: { paddingVertical: spacing.sm },
});

// What the lowered sheet shows under the map: a few crossings, or an invitation
// to make the first report.

import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CrossingItem } from '../../helpers/crossings/crossingItems';
import {
  selectPreviewSection,
  type ListSection,
} from '../../helpers/crossings/listSections';
import { spacing } from '../../theme';
import { Banner, Button, Skeleton } from '..';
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
  onOpenItem: (item: CrossingItem) => void;
  onShowList: () => void;
  onFindNearest: () => void;
}

export function SheetPreview({
  sections,
  rowCount,
  now,
  isLoading,
  hasNoWaits,
  isLocating,
  onOpenItem,
  onShowList,
  onFindNearest,
}: SheetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const section = useMemo(() => selectPreviewSection(sections), [sections]);

  if (isLoading) {
    return (
      <View style={[styles.preview, styles.spaced]}>
        <Skeleton height={20} width={120} />
        {Array.from({ length: rowCount }, (_, index) => (
          <Skeleton key={index} height={50} />
        ))}
      </View>
    );
  }

  const items = section?.items.slice(0, hasNoWaits ? 1 : rowCount) ?? [];
  return (
    <View style={[styles.preview, !section && styles.spaced]}>
      {hasNoWaits && (
        <Banner
          tone="accent"
          icon={Timer}
          title={t('crossings.firstReport.title')}
          message={t('crossings.firstReport.message')}
        />
      )}
      {section ? (
        <SectionTitle
          name={section.name}
          action={{
            label: t('crossings.sections.seeAll'),
            onPress: onShowList,
          }}
        />
      ) : (
        <Button
          label={t('crossings.firstReport.action')}
          size="small"
          isLoading={isLocating}
          onPress={onFindNearest}
        />
      )}
      {items.map((item, index) => (
        <CrossingRow
          key={item.crossing.id}
          item={item}
          now={now}
          isCompact
          hasDivider={index < items.length - 1}
          onPress={onOpenItem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  spaced: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

// Fills the sheet of the Crossings tab: search and view controls, then the
// preview under the map or the whole list.

import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Row, SegmentedControl } from '../../../components';
import { CrossingList } from '../../../components/crossings/CrossingList';
import {
  CrossingSearchField,
  type CrossingSearchHandle,
} from '../../../components/crossings/CrossingSearchField';
import {
  CrossingsSheet,
  type CrossingsSheetProps,
  type CrossingsView,
} from '../../../components/crossings/CrossingsSheet';
import { SheetPreview } from '../../../components/crossings/SheetPreview';
import { SortButton } from '../../../components/crossings/SortButton';
import { VehicleChoice } from '../../../components/crossings/VehicleChoice';
import { WaitsFreshnessBanner } from '../../../components/crossings/WaitsFreshnessBanner';
import {
  FILTER_VEHICLES,
  type CrossingItem,
} from '../../../helpers/crossings/crossingItems';
import type { SortOrder } from '../../../helpers/crossings/listSections';
import type { CrossingsOverview } from '../../../hooks/crossings/useCrossingsOverview';
import { useLocateAction } from '../../../hooks/crossings/useLocateAction';
import { useSearchedSections } from '../../../hooks/crossings/useSearchedSections';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { translate } from '../../../i18n';
import { spacing, useHasLargeText } from '../../../theme';

const VIEWS: CrossingsView[] = ['map', 'list'];
/** A shorter sheet previews one crossing instead of two. */
const MIN_TWO_ROW_HEIGHT = 560;

interface CrossingsPanelProps extends Omit<
  CrossingsSheetProps,
  'header' | 'preview' | 'list'
> {
  overview: CrossingsOverview;
  onOpenItem: (item: CrossingItem) => void;
}

export function CrossingsPanel({
  overview,
  view,
  onViewChange,
  onOpenItem,
  ...sheetProps
}: CrossingsPanelProps): ReactElement {
  const { crossings, sections, waits, position, filters, updateFilters } =
    overview;
  const { isLocating, locateDevice } = useLocateAction();
  const [query, setQuery] = useState('');
  const searchRef = useRef<CrossingSearchHandle>(null);
  const visibleSections = useSearchedSections(crossings, sections, query);
  const hasLargeText = useHasLargeText();
  const previewRowCount = sheetProps.raisedHeight >= MIN_TWO_ROW_HEIGHT ? 2 : 1;
  const hasMap = sheetProps.loweredHeight !== null;

  function changeView(nextView: CrossingsView): void {
    if (nextView === view) return;
    if (nextView === 'map') {
      Keyboard.dismiss();
      searchRef.current?.clearQuery();
    }
    onViewChange(nextView);
  }

  useAndroidBack(hasMap && view === 'list', () => changeView('map'));

  async function changeSortOrder(sortOrder: SortOrder): Promise<void> {
    if (sortOrder === 'distance' && !position) await locateDevice();
    updateFilters({ sortOrder });
  }

  async function showNearest(): Promise<void> {
    await changeSortOrder('distance');
    changeView('list');
  }

  const vehicleFilter = (
    <VehicleChoice
      isDeferred
      vehicles={FILTER_VEHICLES}
      value={filters.vehicle}
      onChange={vehicle => updateFilters({ vehicle })}
      style={styles.mainControl}
    />
  );

  return (
    <CrossingsSheet
      {...sheetProps}
      view={view}
      onViewChange={changeView}
      header={
        <View style={styles.header}>
          <Row>
            <CrossingSearchField
              ref={searchRef}
              onQueryChange={setQuery}
              onFocus={() => changeView('list')}
              style={styles.mainControl}
            />
            {hasMap && (
              <SegmentedControl
                isDeferred
                label={translate('crossings.views.label')}
                options={VIEWS.map(value => ({
                  value,
                  label: translate(`crossings.views.${value}`),
                }))}
                value={view}
                onChange={changeView}
                style={styles.sideControl}
              />
            )}
          </Row>
          {view === 'list' && (
            <Row>
              {vehicleFilter}
              <SortButton
                value={filters.sortOrder}
                onChange={changeSortOrder}
                isLoading={isLocating}
                style={styles.sideControl}
              />
            </Row>
          )}
          <WaitsFreshnessBanner {...waits} />
        </View>
      }
      preview={
        <SheetPreview
          sections={sections}
          // With large text, one row would take most of the map's room.
          rowCount={hasLargeText ? 0 : previewRowCount}
          now={waits.now}
          isLoading={waits.isLoading}
          hasNoWaits={
            waits.freshness === 'fresh' && waits.estimates.length === 0
          }
          isLocating={isLocating}
          vehicleFilter={vehicleFilter}
          onOpenItem={onOpenItem}
          onFindNearest={showNearest}
        />
      }
      list={
        <CrossingList
          sections={visibleSections}
          query={query}
          isLoading={waits.isLoading}
          now={waits.now}
          onOpenItem={onOpenItem}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  mainControl: { flex: 1 },
  sideControl: { minWidth: 122 },
});

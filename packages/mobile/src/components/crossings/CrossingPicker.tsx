// A form field that opens a searchable list of crossings.

import type { Crossing } from '@wayover/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { createCrossingSearch } from '../../helpers/crossings/crossingSearch';
import {
  formatBorder,
  sortCrossingsByName,
} from '../../helpers/crossings/crossingText';
import { translate } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  AppText,
  FlagPair,
  Icon,
  IconButton,
  ListRow,
  ModalSheet,
  Touchable,
} from '..';
import { CrossingSearchField } from './CrossingSearchField';
import { NoMatchState } from './NoMatchState';

interface CrossingPickerProps {
  label: string;
  /** The crossings to offer. Keep the array's identity stable between renders. */
  crossings: readonly Crossing[];
  /** A crossing id. */
  value: string | null;
  /** Receives null when the field is cleared. */
  onChange: (crossingId: string | null) => void;
}

export function CrossingPicker({
  label,
  crossings,
  value,
  onChange,
}: CrossingPickerProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selected = crossings.find(crossing => crossing.id === value);
  const valueText = selected?.name ?? translate('crossings.picker.placeholder');

  function selectCrossing(crossingId: string): void {
    setIsOpen(false);
    onChange(crossingId);
  }

  return (
    <View style={styles.field}>
      <AppText variant="control" weight="semibold" aria-hidden>
        {label}
      </AppText>
      <View style={styles.box}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={() => setIsOpen(true)}
          style={styles.trigger}
        >
          <AppText color={selected ? 'text' : 'secondary'} style={styles.value}>
            {valueText}
          </AppText>
          {!selected && <Icon icon={ChevronDown} color="secondary" />}
        </Touchable>
        {selected && (
          <IconButton
            icon={X}
            variant="plain"
            color="secondary"
            label={translate('crossings.picker.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ModalSheet
        isVisible={isOpen}
        isFullHeight
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <CrossingOptions crossings={crossings} onSelect={selectCrossing} />
      </ModalSheet>
    </View>
  );
}

interface CrossingOptionsProps {
  crossings: readonly Crossing[];
  onSelect: (crossingId: string) => void;
}

function CrossingOptions({
  crossings,
  onSelect,
}: CrossingOptionsProps): ReactElement {
  const [query, setQuery] = useState('');
  const sortedCrossings = useMemo(
    () => sortCrossingsByName(crossings),
    [crossings]
  );
  const searchCrossings = useMemo(
    () => createCrossingSearch(crossings),
    [crossings]
  );
  const matches = useMemo(
    () => searchCrossings(query, sortedCrossings, crossing => crossing.id),
    [searchCrossings, sortedCrossings, query]
  );

  return (
    <>
      <CrossingSearchField onQueryChange={setQuery} />
      <FlatList
        data={matches}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState query={query} />}
        renderItem={({ item: crossing }) => (
          <ListRow
            title={crossing.name}
            subtitle={formatBorder(crossing)}
            leading={
              <FlagPair
                origin={crossing.countryA}
                destination={crossing.countryB}
              />
            }
            hasChevron={false}
            onPress={() => onSelect(crossing.id)}
          />
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    padding: spacing.md,
  },
  value: { flex: 1 },
}));

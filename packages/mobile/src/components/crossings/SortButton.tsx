// Shows the list's sort order and opens a sheet to change it.

import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  SORT_ORDERS,
  type SortOrder,
} from '../../helpers/crossings/listSections';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { Button, ChoiceCard, ModalSheet } from '..';

interface SortButtonProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
  isLoading: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SortButton({
  value,
  onChange,
  isLoading,
  style,
}: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`crossings.sort.orders.${value}`);

  function selectOrder(order: SortOrder): void {
    setIsOpen(false);
    onChange(order);
  }

  return (
    <>
      <Button
        variant="quiet"
        icon={ArrowUpDown}
        label={label}
        aria-label={translate('crossings.sort.button', { order: label })}
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ModalSheet
        isVisible={isOpen}
        title={translate('crossings.sort.title')}
        onClose={() => setIsOpen(false)}
      >
        <View
          role="radiogroup"
          aria-label={translate('crossings.sort.title')}
          style={styles.options}
        >
          {SORT_ORDERS.map(order => (
            <ChoiceCard
              key={order}
              title={translate(`crossings.sort.orders.${order}`)}
              subtitle={translate(`crossings.sort.hints.${order}`)}
              isSelected={order === value}
              onPress={() => selectOrder(order)}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });

// The iOS picker in a sheet: a calendar for a date, and wheels otherwise.

import NativePicker from '@react-native-community/datetimepicker';
import { truncateToMinute } from '@wayover/shared';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { DateTimePickerProps } from '../../ports/dateTimePicker';
import {
  ColorSchemeProvider,
  contentColumn,
  createThemedStyles,
  radii,
  spacing,
  useColors,
} from '../../theme';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  // A hero card's dark tokens would otherwise colour the sheet under light wheels.
  return (
    <ColorSchemeProvider scheme={props.colorScheme}>
      <PickerSheet {...props} />
    </ColorSchemeProvider>
  );
}

function PickerSheet({
  mode,
  value,
  timeZone,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable
          accessible={false}
          style={styles.flexible}
          onPress={onCancel}
        />
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            timeZoneName={timeZone}
            maximumDate={maximumDate}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            style={styles.picker}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel}
              style={styles.flexible}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              style={styles.flexible}
              onPress={() => onConfirm(truncateToMinute(draft))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  flexible: { flex: 1 },
  sheet: {
    ...contentColumn,
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  picker: { alignSelf: 'center' },
  buttons: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));

// A filled search input with a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { translate } from '../i18n';
import {
  createThemedStyles,
  maxFontScales,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  typeScale,
  useColors,
  useScheme,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

const MAX_QUERY_LENGTH = 80;

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
  style,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScales.body}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          color="secondary"
          label={translate('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

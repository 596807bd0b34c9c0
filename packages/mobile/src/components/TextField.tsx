// A text input with its label, hint, error and character counter.

import { countCharacters } from '@wayover/shared';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { translate } from '../i18n';
import {
  createThemedStyles,
  maxFontScales,
  radii,
  spacing,
  typeScale,
  useColors,
  useScheme,
} from '../theme';
import { AppText } from './AppText';
import { FieldError, Note } from './Note';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation can reject it. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(inputProps.value ?? '');

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="control" weight="semibold" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScales.body}
          // iOS scrolls a multiline field above the keyboard only if the field
          // does not scroll itself. It grows with its text instead.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="meta"
            color={length > characterLimit ? 'error' : 'secondary'}
            align="right"
            isTabular
            style={styles.counter}
          >
            {translate('common.characterCount', {
              length,
              limit: characterLimit,
            })}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && <Note text={hint} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalidBox: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  input: {
    minHeight: 50,
    padding: spacing.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 76, textAlignVertical: 'top' },
  counter: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));

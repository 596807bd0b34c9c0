// The compact converter of the Fuel tab.

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { joinDetails } from '../../helpers/format';
import {
  formatExchangeRate,
  formatRateDate,
  type CurrencyPair,
} from '../../helpers/guide/moneyText';
import { useConversion } from '../../hooks/guide/useConversion';
import { translate } from '../../i18n';
import {
  createThemedStyles,
  maxFontScales,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  typeScale,
  useScaledWidth,
  useScheme,
} from '../../theme';
import { AppText, FieldError, IconButton, Note, SectionHeading } from '..';
import { CurrencyPicker } from './CurrencyPicker';

// Widths in points, for estimating whether both boxes fit one row.
const CHARACTER_WIDTH = 11.5;
const MARGINS_WIDTH = 112;

interface InlineConverterProps {
  initialPair: CurrencyPair;
}

export function InlineConverter({
  initialPair,
}: InlineConverterProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const width = useScaledWidth();
  const [isFocused, setIsFocused] = useState(false);
  const [pair, setPair] = useState(initialPair);
  const {
    inputProps,
    inputError,
    amount,
    result,
    exchangeRate,
    missingRateMessage,
  } = useConversion(pair);
  const resultText =
    result ?? (exchangeRate ? '–' : translate('guide.converter.noRate'));
  const isStacked =
    2 * resultText.length * CHARACTER_WIDTH + MARGINS_WIDTH > width;
  const boxStyle = [styles.box, isStacked ? styles.stackedBox : styles.rowBox];

  return (
    <>
      <SectionHeading
        title={translate('guide.converter.title')}
        note={exchangeRate ? formatExchangeRate(pair, exchangeRate) : undefined}
      />
      <View style={[styles.boxes, !isStacked && styles.row]}>
        <View
          style={[boxStyle, styles.inputBox, isFocused && styles.focusedBox]}
        >
          <CurrencyPicker
            variant="compact"
            includesWithdrawn
            label={translate('guide.converter.from')}
            sheetTitle={translate('guide.converter.fromTitle')}
            value={pair.from}
            onChange={from => setPair({ ...pair, from })}
          />
          <TextInput
            {...inputProps}
            aria-label={translate('guide.converter.amount')}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={maxFontScales.title}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={ArrowLeftRight}
          variant="plain"
          color="accent"
          label={translate('guide.converter.swap')}
          onPress={() => setPair({ from: pair.to, to: pair.from })}
        />
        <View style={boxStyle}>
          <CurrencyPicker
            variant="compact"
            includesWithdrawn
            label={translate('guide.converter.to')}
            sheetTitle={translate('guide.converter.toTitle')}
            value={pair.to}
            onChange={to => setPair({ ...pair, to })}
          />
          <View aria-live="polite" style={styles.result}>
            <AppText variant="title">{resultText}</AppText>
          </View>
        </View>
      </View>
      <FieldError message={inputError} />
      <Note
        text={joinDetails(
          amount &&
            result &&
            translate('guide.converter.equation', { ...pair, amount, result }),
          exchangeRate && formatRateDate(exchangeRate),
          missingRateMessage
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxes: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  rowBox: { flex: 1 },
  stackedBox: { alignSelf: 'stretch' },
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  inputBox: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
  focusedBox: { borderColor: colors.accent },
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    paddingBottom: spacing.md,
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  result: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingBottom: spacing.md,
  },
}));

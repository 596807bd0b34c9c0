// The compact converter of the Fuel tab.

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { joinDetails } from '../../helpers/format';
import {
  formatExchangeRate,
  formatRateDate,
  type CurrencyPair,
} from '../../helpers/guide/moneyText';
import { useConversion } from '../../hooks/guide/useConversion';
import {
  createThemedStyles,
  maxFontScales,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  typeScale,
  useScheme,
} from '../../theme';
import { AppText, FieldError, IconButton, Note, Row, SectionHeading } from '..';
import { CurrencyPicker } from './CurrencyPicker';

const MAX_LARGE_RESULT_LENGTH = 9;

interface InlineConverterProps {
  initialPair: CurrencyPair;
}

export function InlineConverter({
  initialPair,
}: InlineConverterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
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
    result ?? (exchangeRate ? '–' : t('guide.converter.noRate'));

  return (
    <>
      <SectionHeading
        title={t('guide.converter.title')}
        note={exchangeRate ? formatExchangeRate(pair, exchangeRate) : undefined}
      />
      <Row style={styles.boxes}>
        <View style={[styles.box, styles.inputBox]}>
          <CurrencyPicker
            variant="compact"
            includesWithdrawn
            label={t('guide.converter.from')}
            value={pair.from}
            onChange={from => setPair({ ...pair, from })}
          />
          <TextInput
            {...inputProps}
            aria-label={t('guide.converter.amount')}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={maxFontScales.title}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={ArrowLeftRight}
          variant="plain"
          color="accent"
          label={t('guide.converter.swap')}
          onPress={() => setPair({ from: pair.to, to: pair.from })}
        />
        <View style={styles.box}>
          <CurrencyPicker
            variant="compact"
            includesWithdrawn
            label={t('guide.converter.to')}
            value={pair.to}
            onChange={to => setPair({ ...pair, to })}
          />
          <View aria-live="polite" style={styles.result}>
            <AppText
              variant={
                resultText.length > MAX_LARGE_RESULT_LENGTH
                  ? 'heading'
                  : 'title'
              }
            >
              {resultText}
            </AppText>
          </View>
        </View>
      </Row>
      <FieldError message={inputError} />
      <Note
        text={joinDetails(
          amount &&
            result &&
            t('guide.converter.equation', { ...pair, amount, result }),
          exchangeRate && formatRateDate(exchangeRate),
          missingRateMessage
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxes: { gap: 0 },
  box: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  inputBox: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    paddingBottom: spacing.md,
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    color: colors.text,
  },
  result: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingBottom: spacing.md,
  },
}));

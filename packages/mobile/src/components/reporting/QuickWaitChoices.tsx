// Common waits that set a report's times with one tap.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, MAX_OPTION_FONT_SCALE, Row, Touchable } from '..';
import { formatCompactWait } from '../../helpers/format';
import { createThemedStyles, MIN_TARGET_SIZE, radii } from '../../theme';

const CHOICE_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180];

interface QuickWaitChoicesProps {
  selectedMinutes: number | null;
  onSelect(minutes: number): void;
}

export function QuickWaitChoices({
  selectedMinutes,
  onSelect,
}: QuickWaitChoicesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row
      role="radiogroup"
      aria-label={t('reporting.report.quickChoices')}
      align="stretch"
      wraps
    >
      {CHOICE_MINUTES.map(minutes => {
        const isSelected = minutes === selectedMinutes;
        return (
          <Touchable
            key={minutes}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(minutes)}
            style={[styles.choice, isSelected && styles.selectedChoice]}
          >
            <AppText
              variant="control"
              weight="semibold"
              align="center"
              color={isSelected ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
            >
              {minutes === 0
                ? t('reporting.report.noQueue')
                : formatCompactWait(minutes)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  choice: {
    // Four to a row.
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  selectedChoice: { backgroundColor: colors.accent },
}));

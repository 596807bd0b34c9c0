// Asks which way the driver is crossing. Neither answer is preselected, and one
// tap continues.

import { getRouteCountries, type CountryPair } from '@wayover/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDirection, getCountryName } from '../../helpers/format';
import type { DirectionPrompt } from '../../hooks/reporting/useDirectionPrompt';
import { translate } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { AppText, BarTextProvider, Flag, Icon, ModalSheet, Tile } from '..';
import { DIRECTION_ORDER } from '../crossings/DirectionChoice';

interface DirectionSheetProps {
  crossing: CountryPair;
  prompt: DirectionPrompt;
}

export function DirectionSheet({
  crossing,
  prompt,
}: DirectionSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <ModalSheet
      isVisible={prompt.isOpen}
      title={translate('reporting.direction.question')}
      onClose={prompt.closePrompt}
      onDismiss={prompt.handleDismissal}
    >
      {DIRECTION_ORDER.map(direction => {
        const { destination } = getRouteCountries(crossing, direction);
        return (
          <Tile
            key={direction}
            onPress={() => prompt.chooseDirection(direction)}
            style={styles.option}
          >
            <Flag iso2={destination} size={44} />
            <View style={styles.titles}>
              <BarTextProvider>
                <AppText variant="title">
                  {translate('reporting.direction.into', {
                    country: getCountryName(destination),
                  })}
                </AppText>
                <AppText variant="control" color="secondary">
                  {formatDirection(crossing, direction)}
                </AppText>
              </BarTextProvider>
            </View>
            <Icon icon={ChevronRight} color="accent" />
          </Tile>
        );
      })}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 88,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentTint,
  },
  titles: { flex: 1 },
}));

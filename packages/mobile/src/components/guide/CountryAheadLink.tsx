// Links a crossing to the guide of the country ahead, and says whether that
// country needs a vignette.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getCountryName, joinDetails } from '../../helpers/format';
import { useCountries } from '../../hooks/guide/useGuide';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Flag, ListRow } from '..';

interface CountryAheadLinkProps {
  iso2: string;
}

export function CountryAheadLink({
  iso2,
}: CountryAheadLinkProps): ReactElement | null {
  const navigation = useStackNavigation();
  const country = useCountries().find(country => country.iso2 === iso2);
  if (!country) return null;

  const { required, modelLabelled } = country.vignette;
  const tab = required ? 'vignette' : 'rules';
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('CountryDetail', { iso2, tab })}
    >
      <ListRow
        title={translate('guide.ahead.title', {
          country: getCountryName(iso2),
        })}
        subtitle={joinDetails(
          translate(
            required
              ? 'guide.ahead.vignetteRequired'
              : 'guide.ahead.vignetteNotRequired'
          ),
          modelLabelled.includes('required') && translate('guide.unconfirmed')
        )}
        leading={<Flag iso2={iso2} size={32} />}
        hasChevron
        hasDivider={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 2 },
});

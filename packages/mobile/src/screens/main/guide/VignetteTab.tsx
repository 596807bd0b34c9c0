// The Vignette tab: whether one is needed, what it costs, and the other tolls.

import { findCheapestProduct, type CountryInfo } from '@wayover/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Flag, ListRow, Note, SectionHeading } from '../../../components';
import { FactHero } from '../../../components/guide/FactHero';
import { SourceFooter } from '../../../components/guide/SourceFooter';
import {
  FactParagraph,
  UnconfirmedMark,
} from '../../../components/guide/Unconfirmed';
import { VignettePrices } from '../../../components/guide/VignettePrices';
import { getCountryName, joinDetails } from '../../../helpers/format';
import {
  describeOldPrice,
  isUnconfirmed,
} from '../../../helpers/guide/factText';
import { formatMoney } from '../../../helpers/guide/moneyText';
import { useRates } from '../../../hooks/guide/useGuide';
import { useToday } from '../../../hooks/useNow';
import { usePreferences } from '../../../hooks/usePreferences';
import { translate } from '../../../i18n';
import type { CountryTabProps } from './countryTab';

export function VignetteTab({
  country,
  countries,
  onOpenCountry,
}: CountryTabProps): ReactElement {
  const rates = useRates();
  const today = useToday();
  const { homeCurrency } = usePreferences().preferences;

  function describeLowestPrice({ vignette }: CountryInfo): string | undefined {
    const product = findCheapestProduct(vignette.products);
    return (
      product &&
      translate('guide.vignette.from', {
        price: formatMoney(product.price, product.currency),
        validity: product.validity,
      })
    );
  }

  function describePriceAge({ vignette }: CountryInfo): string | null {
    return vignette.priceYear
      ? describeOldPrice(vignette.priceYear, today)
      : null;
  }

  const { vignette } = country;
  const priceAge = describePriceAge(country);
  const isRequirementUnconfirmed = isUnconfirmed(vignette, 'required');
  const vignetteNeighbours = countries.filter(
    other => other.vignette.required && country.neighbours.includes(other.iso2)
  );

  return (
    <>
      <FactHero
        icon={vignette.required ? Ticket : undefined}
        label={translate('guide.vignette.headline')}
        value={translate(
          vignette.required
            ? 'guide.vignette.required'
            : 'guide.vignette.notRequired'
        )}
        detail={describeLowestPrice(country)}
        footer={
          (priceAge || isRequirementUnconfirmed) && (
            <>
              {priceAge && <Note icon={CalendarClock} text={priceAge} />}
              {isRequirementUnconfirmed && <UnconfirmedMark />}
            </>
          )
        }
      />
      {vignette.products.length > 0 && (
        <VignettePrices
          vignette={vignette}
          homeCurrency={homeCurrency}
          rates={rates}
        />
      )}
      {vignette.vehicleClasses && (
        <FactParagraph
          text={vignette.vehicleClasses}
          title={translate('guide.vignette.vehicles')}
          isUnconfirmed={isUnconfirmed(vignette, 'vehicleClasses')}
        />
      )}
      <FactParagraph
        text={vignette.tolls}
        title={translate(
          vignette.required ? 'guide.vignette.roads' : 'guide.vignette.tolls'
        )}
        isUnconfirmed={isUnconfirmed(vignette, 'tolls')}
      />
      {vignetteNeighbours.length > 0 && (
        <View>
          <SectionHeading title={translate('guide.vignette.neighbours')} />
          {vignetteNeighbours.map((neighbour, index) => (
            <ListRow
              key={neighbour.iso2}
              title={getCountryName(neighbour.iso2)}
              subtitle={joinDetails(
                describeLowestPrice(neighbour),
                describePriceAge(neighbour)
              )}
              leading={<Flag iso2={neighbour.iso2} size={24} />}
              hasDivider={index < vignetteNeighbours.length - 1}
              onPress={() => onOpenCountry(neighbour.iso2)}
            />
          ))}
        </View>
      )}
      <SourceFooter asOf={vignette.asOf} sources={vignette.source} />
    </>
  );
}

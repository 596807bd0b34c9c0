// The price of the chosen fuel, in the display currency and the local one.

import {
  getFuelPrice,
  getYear,
  type CalendarDate,
  type CountryInfo,
  type Fuel,
  type Rate,
} from '@wayover/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FuelIcon from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/format';
import { describeOldPrice, formatFactDate } from '../../helpers/guide/factText';
import { formatPrice, splitMoneyText } from '../../helpers/guide/moneyText';
import { translate } from '../../i18n';
import { Note } from '..';
import { FactHero } from './FactHero';

export interface FuelPriceProps {
  country: CountryInfo;
  fuel: Fuel;
  /** The currency in which prices are displayed. */
  currency: string;
  rates: Rate[];
}

interface FuelHeroProps extends FuelPriceProps {
  today: CalendarDate;
}

export function FuelHero({
  country,
  fuel,
  currency,
  rates,
  today,
}: FuelHeroProps): ReactElement {
  const fuelName = translate(`guide.fuel.names.${fuel}`);
  const price = getFuelPrice(country, fuel, currency, rates);
  if (!price) {
    return (
      <FactHero
        icon={FuelIcon}
        label={fuelName}
        value={translate('guide.fuel.noPrice')}
        detail={translate('guide.fuel.noPriceHint')}
      />
    );
  }

  const { original } = price;
  const localPrice =
    country.currency === currency
      ? null
      : getFuelPrice(country, fuel, country.currency, rates);
  const localPriceKey =
    original.currency === country.currency
      ? 'guide.fuel.atPump'
      : 'guide.fuel.aboutAtPump';
  const { value, code } = splitMoneyText(
    formatPrice(price.amount, currency, rates)
  );
  const unit = translate(`guide.fuel.units.${original.unit}`);
  const oldPriceText = describeOldPrice(getYear(original.date), today);

  return (
    <FactHero
      icon={FuelIcon}
      label={translate('guide.fuel.headline', {
        fuel: fuelName,
        kind: translate(`guide.fuel.kinds.${original.kind}`),
      })}
      value={value}
      unit={code ? `${code} ${unit}` : unit}
      detail={
        localPrice &&
        translate(localPriceKey, {
          amount: formatPrice(localPrice.amount, country.currency, rates),
        })
      }
      footer={
        oldPriceText && (
          <Note
            icon={CalendarClock}
            text={joinDetails(oldPriceText, formatFactDate(original.date))}
          />
        )
      }
    />
  );
}

// The Customs tab: the cash threshold, duty-free allowances and restrictions.

import { convertAmount } from '@wayover/shared';
import Banknote from 'lucide-react-native/icons/banknote';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Note } from '../../../components';
import { AllowanceList } from '../../../components/guide/AllowanceList';
import { FactHero } from '../../../components/guide/FactHero';
import { SourceFooter } from '../../../components/guide/SourceFooter';
import {
  FactHeading,
  UnconfirmedMark,
} from '../../../components/guide/Unconfirmed';
import { isUnconfirmed } from '../../../helpers/guide/factText';
import { formatMoney, splitMoneyText } from '../../../helpers/guide/moneyText';
import { useRates } from '../../../hooks/guide/useGuide';
import { usePreferences } from '../../../hooks/usePreferences';
import { translate } from '../../../i18n';
import type { CountryTabProps } from './countryTab';

export function CustomsTab({ country }: CountryTabProps): ReactElement {
  const rates = useRates();
  const { homeCurrency } = usePreferences().preferences;
  const { customs, schengenNote } = country;
  const { amount, currency, rule, note } = customs.cashDeclare;
  const threshold = splitMoneyText(formatMoney(amount, currency));
  const homeAmount =
    currency === homeCurrency
      ? null
      : convertAmount(amount, currency, homeCurrency, rates);

  return (
    <>
      <FactHero
        icon={Banknote}
        label={translate(`guide.customs.cashRules.${rule}`)}
        value={threshold.value}
        unit={threshold.code}
        detail={
          homeAmount &&
          translate('guide.customs.cashEquivalent', {
            amount: formatMoney(homeAmount, homeCurrency, 0),
          })
        }
        footer={
          <>
            <Note text={note} />
            {isUnconfirmed(customs, 'cashDeclare') && <UnconfirmedMark />}
          </>
        }
      />
      <AllowanceList customs={customs} />
      {customs.notes.length > 0 && (
        <FactHeading
          title={translate('guide.customs.notes')}
          isUnconfirmed={isUnconfirmed(customs, 'notes')}
        />
      )}
      {customs.notes.map(text => (
        <Note key={text} icon={Info} color="text" text={text} />
      ))}
      {schengenNote && (
        <>
          <FactHeading
            title={translate('guide.customs.schengen')}
            isUnconfirmed={isUnconfirmed(country, 'schengenNote')}
          />
          <Note icon={Info} color="text" text={schengenNote} />
        </>
      )}
      <SourceFooter asOf={customs.asOf} sources={customs.source} />
    </>
  );
}

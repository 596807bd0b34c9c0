// The home currency, passport and theme. A guest can change them too.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading, SegmentedControl } from '../../../components';
import { CurrencyPicker } from '../../../components/guide/CurrencyPicker';
import { PassportChoice } from '../../../components/onboarding/PassportChoice';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { usePreferences } from '../../../hooks/usePreferences';
import { translate } from '../../../i18n';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactNode {
  const { preferences, updatePreferences } = usePreferences();
  const showError = useErrorToast();

  function saveChanges(changes: Partial<typeof preferences>): void {
    updatePreferences(changes).catch(showError);
  }

  return (
    <>
      <View>
        <SectionHeading title={translate('account.travel.title')} />
        <CurrencyPicker
          variant="row"
          label={translate('account.travel.homeCurrency')}
          value={preferences.homeCurrency}
          onChange={homeCurrency => saveChanges({ homeCurrency })}
        />
      </View>
      <SectionHeading title={translate('account.travel.passport')} />
      <PassportChoice
        value={preferences.passportType}
        onChange={passportType => saveChanges({ passportType })}
      />
      <SectionHeading title={translate('account.theme.title')} />
      <SegmentedControl
        label={translate('account.theme.title')}
        options={THEMES.map(theme => ({
          value: theme,
          label: translate(`account.theme.${theme}`),
        }))}
        value={preferences.theme}
        onChange={theme => saveChanges({ theme })}
      />
    </>
  );
}

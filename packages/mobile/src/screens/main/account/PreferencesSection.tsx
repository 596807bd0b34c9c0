// The home currency, passport and theme. A guest can change them too.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading, SegmentedControl } from '../../../components';
import { CurrencyPicker } from '../../../components/guide/CurrencyPicker';
import { PassportChoice } from '../../../components/onboarding/PassportChoice';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { usePreferences } from '../../../hooks/usePreferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const showError = useErrorToast();

  function saveChanges(changes: Partial<typeof preferences>): void {
    updatePreferences(changes).catch(showError);
  }

  return (
    <>
      <View>
        <SectionHeading title={t('account.travel.title')} />
        <CurrencyPicker
          variant="row"
          label={t('account.travel.homeCurrency')}
          value={preferences.homeCurrency}
          onChange={homeCurrency => saveChanges({ homeCurrency })}
        />
      </View>
      <SectionHeading title={t('account.travel.passport')} />
      <PassportChoice
        value={preferences.passportType}
        onChange={passportType => saveChanges({ passportType })}
      />
      <SectionHeading title={t('account.theme.title')} />
      <SegmentedControl
        label={t('account.theme.title')}
        options={THEMES.map(theme => ({
          value: theme,
          label: t(`account.theme.${theme}`),
        }))}
        value={preferences.theme}
        onChange={theme => saveChanges({ theme })}
      />
    </>
  );
}

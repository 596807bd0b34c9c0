// The last onboarding step: home currency and passport type.

import type { Profile } from '@wayover/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Button, LargeTitleHeader, Note, Screen } from '..';
import { CurrencyPicker } from '../guide/CurrencyPicker';
import { PassportChoice } from './PassportChoice';

type SetupChoices = Pick<Profile, 'homeCurrency' | 'passportType'>;

interface SetupStepProps {
  initialChoices: SetupChoices;
  onFinish: (choices: SetupChoices) => void;
}

export function SetupStep({
  initialChoices,
  onFinish,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const [homeCurrency, setHomeCurrency] = useState(initialChoices.homeCurrency);
  const [passportType, setPassportType] = useState(initialChoices.passportType);

  return (
    <Screen
      header={<LargeTitleHeader title={t('onboarding.setup.title')} />}
      footer={
        <>
          <Button
            label={t('onboarding.setup.finish')}
            onPress={() => onFinish({ homeCurrency, passportType })}
          />
          <Note text={t('onboarding.setup.noAccount')} isCentered />
        </>
      }
    >
      <AppText color="secondary">{t('onboarding.setup.message')}</AppText>
      <View style={styles.group}>
        <CurrencyPicker
          label={t('onboarding.setup.currency')}
          value={homeCurrency}
          onChange={setHomeCurrency}
        />
        <Note text={t('onboarding.setup.currencyHint')} />
      </View>
      <View style={styles.group}>
        <AppText variant="control" weight="semibold">
          {t('onboarding.setup.passport')}
        </AppText>
        <PassportChoice value={passportType} onChange={setPassportType} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.md },
});

// The last onboarding step: home currency and passport type.

import type { Profile } from '@wayover/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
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
  const [homeCurrency, setHomeCurrency] = useState(initialChoices.homeCurrency);
  const [passportType, setPassportType] = useState(initialChoices.passportType);

  return (
    <Screen
      header={<LargeTitleHeader title={translate('onboarding.setup.title')} />}
      footer={
        <>
          <Button
            label={translate('onboarding.setup.finish')}
            onPress={() => onFinish({ homeCurrency, passportType })}
          />
          <Note text={translate('onboarding.setup.noAccount')} isCentered />
        </>
      }
    >
      <AppText color="secondary">
        {translate('onboarding.setup.message')}
      </AppText>
      <View style={styles.group}>
        <CurrencyPicker
          label={translate('onboarding.setup.currency')}
          value={homeCurrency}
          onChange={setHomeCurrency}
        />
        <Note text={translate('onboarding.setup.currencyHint')} />
      </View>
      <View style={styles.group}>
        <AppText variant="control" weight="semibold">
          {translate('onboarding.setup.passport')}
        </AppText>
        <PassportChoice value={passportType} onChange={setPassportType} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.md },
});

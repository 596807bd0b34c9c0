// A country's emergency numbers, each a button that opens the dialler.

import type { CountryInfo } from '@wayover/shared';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUnconfirmed } from '../../helpers/guide/factText';
import { translate } from '../../i18n';
import { radii, spacing } from '../../theme';
import { AppText, Button, HeroCard, Row } from '..';
import { UnconfirmedMark } from './Unconfirmed';

interface EmergencyCardProps {
  rules: CountryInfo['rules'];
  onCall: (number: string) => void;
}

export function EmergencyCard({
  rules,
  onCall,
}: EmergencyCardProps): ReactElement | null {
  const [mainNumber, ...otherNumbers] = rules.emergency;
  if (!mainNumber) return null;

  function getServiceName(number: string): string {
    return translate(
      `guide.rules.services.${rules.emergencyLabels[number] ?? 'general'}`
    );
  }

  return (
    <HeroCard>
      <Row justify="space-between" wraps>
        <View>
          <AppText variant="title" role="heading">
            {translate('guide.rules.emergency')}
          </AppText>
          <AppText variant="control" color="secondary">
            {getServiceName(mainNumber)}
          </AppText>
        </View>
        <Button
          variant="inverse"
          size="large"
          icon={Phone}
          label={translate('guide.rules.call', { number: mainNumber })}
          onPress={() => onCall(mainNumber)}
          style={styles.mainButton}
        />
      </Row>
      {otherNumbers.length > 0 && (
        <Row wraps gap="xs">
          {otherNumbers.map(number => {
            const values = { number, service: getServiceName(number) };
            return (
              <Button
                key={number}
                variant="quiet"
                label={translate('guide.rules.serviceNumber', values)}
                aria-label={translate('guide.rules.callService', values)}
                onPress={() => onCall(number)}
                style={styles.otherButton}
              />
            );
          })}
        </Row>
      )}
      {isUnconfirmed(rules, 'emergency', 'emergencyLabels') && (
        <UnconfirmedMark
          subject={
            isUnconfirmed(rules, 'emergency')
              ? undefined
              : translate('guide.rules.serviceLabels')
          }
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  mainButton: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  otherButton: { flexGrow: 1 },
});

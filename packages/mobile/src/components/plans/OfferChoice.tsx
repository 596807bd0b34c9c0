// The store's offers as a radio group, or their skeletons while they load.

import { PLAN_IDS, type PlanId } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, ChoiceCard, Skeleton } from '..';
import type { PlanOffer } from '../../ports/billing';
import { spacing } from '../../theme';

interface OfferChoiceProps {
  offers: PlanOffer[] | undefined;
  value: PlanId | undefined;
  onChange: (planId: PlanId) => void;
}

export function OfferChoice({
  offers,
  value,
  onChange,
}: OfferChoiceProps): ReactElement {
  if (!offers) {
    return (
      <View style={styles.list}>
        {PLAN_IDS.map(id => (
          <Skeleton key={id} height={72} radius="card" />
        ))}
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={translate('plans.title')}
      style={styles.list}
    >
      {offers.map(({ id, price }) => (
        <ChoiceCard
          key={id}
          isSelected={id === value}
          onPress={() => onChange(id)}
          title={translate(`plans.names.${id}`)}
          subtitle={translate(`plans.terms.${id}`)}
          trailing={
            <View>
              <AppText variant="title" align="right">
                {price}
              </AppText>
              <AppText variant="meta" color="secondary" align="right">
                {translate(`plans.periods.${id}`)}
              </AppText>
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

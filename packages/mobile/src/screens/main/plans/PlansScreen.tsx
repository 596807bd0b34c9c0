// Plans: the four offers, restore, and the current status.

import type { PlanId } from '@wayover/shared';
import { isPass } from '@wayover/shared';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Note,
  Row,
  Screen,
  useToast,
} from '../../../components';
import { BenefitsCard } from '../../../components/plans/BenefitsCard';
import { OfferChoice } from '../../../components/plans/OfferChoice';
import { usePorts, useServices } from '../../../context/ServicesContext';
import { describeEntitlement } from '../../../helpers/plans/planText';
import {
  useBilling,
  type BillingRequest,
} from '../../../hooks/plans/useBilling';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSignInGate } from '../../../hooks/useSignInGate';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { useIsShortScreen } from '../../../theme';
import type { BillingFactory } from '../../../ports/billing';
import { PlansHeader } from './PlansHeader';
import { ThinHistoryBanner } from './ThinHistoryBanner';

/** The footer does not scroll, so its height is taken from the offers. */
const FOOTER_MAX_FONT_SCALE = 1.2;

interface PlanStoreProps {
  createBilling: BillingFactory;
}

function PlanStore({ createBilling }: PlanStoreProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const trendsSeries = useRouteParams<'Plans'>()?.trendsSeries;
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const isShortScreen = useIsShortScreen();
  const { runSignedIn } = useSignInGate();
  const { isPremium } = useEntitlement();
  const {
    offers,
    hasOffersError,
    loadOffers,
    pendingKind,
    outcome,
    submitRequest,
  } = useBilling(createBilling);
  const [selectedId, setSelectedId] = useState<PlanId>('trip');
  const offer = offers?.find(({ id }) => id === selectedId) ?? offers?.[0];

  function startRequest(request: BillingRequest): void {
    if (pendingKind) return;
    runSignedIn(async () => {
      const result = await submitRequest(request);
      if (!('entitlement' in result)) return;
      showToast({
        message: describeEntitlement(
          result.entitlement,
          clock.now(),
          clock.getTimeZone()
        ),
      });
      closeScreen();
    });
  }

  const restoreButton = (
    <Button
      variant="link"
      label={t('plans.restore')}
      aria-label={t('plans.restorePurchases')}
      isLoading={pendingKind === 'restore'}
      onPress={() => startRequest({ kind: 'restore' })}
    />
  );
  const legalLinks = (
    <Row justify="center" gap="xl">
      <Button
        variant="link"
        label={t('plans.termsLink')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'terms' })
        }
      />
      <Button
        variant="link"
        label={t('plans.privacyLink')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'privacy' })
        }
      />
    </Row>
  );
  const footer = (
    <>
      {outcome && 'message' in outcome && <Banner icon={Info} {...outcome} />}
      {offer && (
        <>
          <AppText
            variant="meta"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}
          >
            {isPass(offer.id)
              ? t('plans.staysFree')
              : t('plans.renewalNote', {
                  price: offer.price,
                  period: t(`plans.periods.${offer.id}`),
                })}
          </AppText>
          <Button
            label={t('plans.buy', {
              plan: t(`plans.names.${offer.id}`),
              price: offer.price,
            })}
            isLoading={pendingKind === 'purchase'}
            onPress={() =>
              startRequest({
                kind: 'purchase',
                planId: offer.id,
                hadPlan: isPremium,
              })
            }
          />
        </>
      )}
      {!isShortScreen && legalLinks}
    </>
  );

  return (
    <Screen header={<PlansHeader trailing={restoreButton} />} footer={footer}>
      {trendsSeries && <ThinHistoryBanner series={trendsSeries} />}
      <BenefitsCard />
      {hasOffersError ? (
        <ErrorState
          message={t('plans.errors.storeUnreachable')}
          onRetry={loadOffers}
        />
      ) : (
        <OfferChoice
          offers={offers}
          value={offer?.id}
          onChange={setSelectedId}
        />
      )}
      <Note text={t('plans.history.note')} />
      {isPremium && <Note text={t('plans.passNote')} />}
      {isShortScreen && legalLinks}
    </Screen>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const { createBilling } = usePorts();
  if (createBilling) return <PlanStore createBilling={createBilling} />;

  return (
    <Screen header={<PlansHeader />}>
      <BenefitsCard />
      <EmptyState
        icon={Store}
        title={t('plans.errors.unavailable')}
        message={t('plans.staysFree')}
      />
    </Screen>
  );
}

// Plans: the four offers, restore, and the current status.

import type { PlanId } from '@wayover/shared';
import { isPass } from '@wayover/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';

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
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { translate } from '../../../i18n';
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
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const trendsSeries = useRouteParams<'Plans'>()?.trendsSeries;
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const isShortScreen = useIsShortScreen();
  const { runSignedIn } = useSignInGate();
  const { entitlement, isPremium } = useEntitlement();
  const {
    offers,
    hasOffersError,
    loadOffers,
    hasUnconfirmedReceipt,
    pendingKind,
    outcome,
    submitRequest,
  } = useBilling(createBilling);
  const isSubscribed =
    isPremium && entitlement.plan !== 'none' && !isPass(entitlement.plan);
  const [selectedId, setSelectedId] = useState<PlanId>();
  const defaultOffer = offers?.find(({ id }) => id === 'trip') ?? offers?.[0];
  const offer =
    offers?.find(({ id }) => id === selectedId) ??
    (isSubscribed ? undefined : defaultOffer);
  const needsConfirmation = pendingKind
    ? pendingKind === 'confirm'
    : hasUnconfirmedReceipt;
  const notice = outcome && 'message' in outcome ? outcome : null;
  // The banner announces an error by itself.
  useVoiceOverAnnouncement(notice?.tone === 'neutral' ? notice.message : null);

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
      label={translate('plans.restore')}
      aria-label={translate('plans.restorePurchases')}
      isLoading={pendingKind === 'restore'}
      onPress={() => startRequest({ kind: 'restore' })}
    />
  );
  const legalLinks = (
    <Row justify="center" gap="xl">
      <Button
        variant="link"
        label={translate('plans.termsLink')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'terms' })
        }
      />
      <Button
        variant="link"
        label={translate('plans.privacyLink')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'privacy' })
        }
      />
    </Row>
  );
  const hasRoomForLinks = !isShortScreen || !offer;
  const footer = (
    <>
      {notice && <Banner icon={Info} {...notice} />}
      {needsConfirmation && !notice && (
        <Banner icon={Info} message={translate('plans.errors.unconfirmed')} />
      )}
      {needsConfirmation && (
        <Button
          label={translate('plans.confirmPurchase')}
          isLoading={pendingKind === 'confirm'}
          onPress={() => startRequest({ kind: 'confirm' })}
        />
      )}
      {offer && !needsConfirmation && (
        <>
          <AppText
            variant="meta"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}
          >
            {isPass(offer.id)
              ? translate('plans.staysFree')
              : translate('plans.renewalNote', {
                  price: offer.price,
                  period: translate(`plans.periods.${offer.id}`),
                })}
          </AppText>
          <Button
            label={translate('plans.buy', {
              plan: translate(`plans.names.${offer.id}`),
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
      {hasRoomForLinks && legalLinks}
    </>
  );

  return (
    <Screen
      header={<PlansHeader trailing={!needsConfirmation && restoreButton} />}
      footer={footer}
    >
      {isPremium && (
        <Banner
          tone="good"
          icon={CircleCheck}
          title={translate('plans.unlocked')}
          message={translate(
            isSubscribed ? 'plans.subscriptionNote' : 'plans.passNote'
          )}
        />
      )}
      {trendsSeries && <ThinHistoryBanner series={trendsSeries} />}
      <BenefitsCard />
      {hasOffersError ? (
        <ErrorState
          message={translate('plans.errors.storeUnreachable')}
          onRetry={loadOffers}
        />
      ) : (
        <OfferChoice
          offers={offers}
          value={offer?.id}
          onChange={setSelectedId}
        />
      )}
      <Note text={translate('plans.history.note')} />
      {!hasRoomForLinks && legalLinks}
    </Screen>
  );
}

export function PlansScreen(): ReactElement {
  const { createBilling } = usePorts();
  if (createBilling) return <PlanStore createBilling={createBilling} />;

  return (
    <Screen header={<PlansHeader />}>
      <BenefitsCard />
      <EmptyState
        icon={Store}
        title={translate('plans.errors.unavailable')}
        message={translate('plans.staysFree')}
      />
    </Screen>
  );
}

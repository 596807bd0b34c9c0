// Stores a form's draft whenever the app may be killed, and reopens the form at
// the next launch.

import { CommonActions, useRoute, type Route } from '@react-navigation/native';
import { pickSeries, type NewReport } from '@wayover/shared';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import { deleteAbandonedPhotos } from '../../services/abandonedPhotos';
import { draftRoutesStore, type DraftRoute } from '../../services/formDrafts';
import { useRouteParams, useStackNavigation } from '../useStackNavigation';
import type { ReviewDraft } from './useReviewDraft';

export function useDraftStorage(review: ReviewDraft, report?: NewReport): void {
  const store = useServices().stores.getStore(draftRoutesStore);
  const { key, name } = useRoute();
  const params = useRouteParams<'ReportWait' | 'WriteReview'>();
  // While a review is being sent, the offline queue holds it.
  const shouldStore =
    !review.isSending && (review.hasContent || review.isPickingPhotos);

  function setDraftRoute(draftRoute: DraftRoute | null): void {
    store
      .update(routes => {
        const otherRoutes = routes.filter(route => route.key !== key);
        return draftRoute ? [...otherRoutes, draftRoute] : otherRoutes;
      })
      .catch(logError);
  }

  const saveDraft = useEffectEvent(() => {
    const draft = { review: review.getContent(), report };
    setDraftRoute(
      shouldStore ? { key, name, params: { ...params, draft } } : null
    );
  });

  useEffect(() => {
    saveDraft();
    const subscription = AppState.addEventListener('change', () => saveDraft());
    return () => subscription.remove();
  }, [shouldStore, review.isPickingPhotos]);
}

/** A form closes onto its crossing. */
function prependDetailRoute(formRoute: DraftRoute): Route<string>[] {
  const { crossingId, draft } = formRoute.params;
  const params = draft.report ? pickSeries(draft.report) : { crossingId };
  return [
    { key: `${formRoute.key}-detail`, name: 'CrossingDetail', params },
    formRoute,
  ];
}

/**
 * Reopens the stored forms, and deletes a draft once its form has left the stack.
 * The form's own unmount cannot tell: it also runs when Android destroys the activity.
 */
export function useDraftRoutes(): void {
  const services = useServices();
  const store = services.stores.getStore(draftRoutesStore);
  const navigation = useStackNavigation();
  const showToast = useToast();

  const restoreDrafts = useEffectEvent(() => {
    const draftRoutes = store.getValue();
    if (draftRoutes.length === 0) return;
    navigation.dispatch(state => {
      const routes = [
        ...state.routes,
        ...draftRoutes.flatMap(prependDetailRoute),
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
    showToast({
      message: translate('community.form.restored'),
      tone: 'neutral',
    });
  });

  const deleteClosedDrafts = useEffectEvent(async () => {
    const openKeys = navigation.getState().routes.map(route => route.key);
    const isOpen = (route: DraftRoute): boolean => openKeys.includes(route.key);
    if (store.getValue().every(isOpen)) return;
    await store.update(routes => routes.filter(isOpen));
    await deleteAbandonedPhotos(services);
  });

  useEffect(() => {
    restoreDrafts();
    return navigation.addListener('state', () => {
      deleteClosedDrafts().catch(logError);
    });
  }, [navigation]);
}

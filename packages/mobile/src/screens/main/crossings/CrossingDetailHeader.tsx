// The header of Crossing Detail: name, distance or border type, and the star.

import { computeDistanceKm, type Crossing } from '@wayover/shared';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { IconButton, Row, ScreenHeader } from '../../../components';
import { formatDistance } from '../../../helpers/crossings/crossingText';
import { useDevicePosition } from '../../../hooks/crossings/useDevicePosition';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFavourites } from '../../../hooks/useFavourites';
import { translate } from '../../../i18n';
import { useHasLargeText } from '../../../theme';
import { AlertsButton } from '../alerts/AlertsLinks';

export function CrossingDetailHeader({
  crossing,
}: {
  crossing: Crossing;
}): ReactElement {
  const showError = useErrorToast();
  const { position } = useDevicePosition();
  const { favouriteIds, toggleFavourite } = useFavourites();
  const hasLargeText = useHasLargeText();
  const isFavourite = favouriteIds.has(crossing.id);
  const subtitle = position
    ? translate('crossings.distanceAway', {
        distance: formatDistance(computeDistanceKm(position, crossing)),
      })
    : translate(`crossings.kinds.${crossing.kind}`);

  return (
    <ScreenHeader
      title={crossing.name}
      // With large text, a long name needs the whole header.
      subtitle={hasLargeText ? undefined : subtitle}
      trailing={
        <Row>
          {isFavourite && <AlertsButton crossingId={crossing.id} />}
          <IconButton
            icon={Star}
            color="accent"
            isIconFilled={isFavourite}
            label={translate(
              isFavourite
                ? 'crossings.detail.removeFavourite'
                : 'crossings.detail.addFavourite'
            )}
            onPress={() => toggleFavourite(crossing.id).catch(showError)}
          />
        </Row>
      }
    />
  );
}

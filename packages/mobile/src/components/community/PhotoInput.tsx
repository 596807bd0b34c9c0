// The chosen photos, each removable, and the buttons that add more.

import { MAX_REVIEW_PHOTOS } from '@wayover/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n';
import type { PhotoSource } from '../../ports/photos';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface PhotoInputProps {
  photos: { fileName: string; uri: string }[];
  isPicking: boolean;
  onAdd: (source: PhotoSource) => void;
  onRemove: (fileName: string) => void;
}

export function PhotoInput({
  photos,
  isPicking,
  onAdd,
  onRemove,
}: PhotoInputProps): ReactElement {
  const styles = useStyles();
  const canAdd = photos.length < MAX_REVIEW_PHOTOS;

  return (
    <Row wraps>
      {photos.map(({ fileName, uri }, index) => (
        <Touchable
          key={fileName}
          aria-label={translate('community.form.removePhoto', {
            number: index + 1,
          })}
          onPress={() => onRemove(fileName)}
        >
          <PhotoThumbnail uri={uri} />
          <View style={styles.removeMark}>
            <Icon icon={X} size={14} color="page" />
          </View>
        </Touchable>
      ))}
      {canAdd &&
        SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-label={translate(`community.form.photoSources.${source}`)}
            disabled={isPicking}
            onPress={() => onAdd(source)}
            style={styles.addButton}
          >
            <Icon icon={icon} size={24} color="accent" />
          </Touchable>
        ))}
      <View style={styles.caption}>
        <AppText variant="control" weight="semibold">
          {canAdd
            ? translate('community.form.addPhotos')
            : translate('community.form.photos')}
        </AppText>
        <AppText variant="meta" color="secondary">
          {translate('community.form.photoHint', {
            count: photos.length,
            limit: MAX_REVIEW_PHOTOS,
          })}
        </AppText>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  removeMark: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  caption: { flexGrow: 1, flexBasis: 120, paddingLeft: spacing.xs },
}));

// A review's photos at full size, on a dark page in both themes.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { IconButton, Row, Screen, ScreenHeader } from '../../../components';
import { ZoomablePhoto } from '../../../components/community/ZoomablePhoto';
import { useRouteParams } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { ColorSchemeProvider, spacing } from '../../../theme';

export function PhotoViewerScreen(): ReactElement {
  const { photoUris, initialIndex, caption } = useRouteParams<'PhotoViewer'>();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const formatPosition = (index: number): string =>
    translate('community.photos.position', {
      number: index + 1,
      total: photoUris.length,
    });

  return (
    <ColorSchemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={
              photoUris.length > 1
                ? formatPosition(currentIndex)
                : translate('community.photos.single')
            }
            subtitle={caption}
            backIcon="close"
          />
        }
      >
        <Carousel
          ref={carouselRef}
          data={photoUris}
          defaultIndex={initialIndex}
          loop={false}
          scrollEnabled={!isZoomed}
          // Leaves two-finger gestures to the photo's pinch.
          onConfigurePanGesture={gesture => gesture.maxPointers(1)}
          onSnapToItem={setCurrentIndex}
          renderItem={({ item, index }) => (
            <ZoomablePhoto
              uri={item}
              label={formatPosition(index)}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
          style={styles.carousel}
        />
        {photoUris.length > 1 && (
          <Row justify="center" gap="xl" style={styles.controls}>
            <IconButton
              icon={ChevronLeft}
              label={translate('community.photos.previous')}
              isDisabled={isZoomed || currentIndex === 0}
              onPress={() => carouselRef.current?.prev()}
            />
            <IconButton
              icon={ChevronRight}
              label={translate('community.photos.next')}
              isDisabled={isZoomed || currentIndex === photoUris.length - 1}
              onPress={() => carouselRef.current?.next()}
            />
          </Row>
        )}
      </Screen>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1, marginHorizontal: -spacing.lg },
  controls: { paddingBottom: spacing.lg },
});

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoCarousel } from '@/components/property/photo-carousel';
import { GallerySkeleton } from '@/components/property-detail/gallery-skeleton';
import { PhotoStrip } from '@/components/property-detail/photo-strip';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import { ZoomablePhoto } from '@/components/property-detail/zoomable-photo';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useFormat } from '@/hooks/use-format';
import type { RootScreenProps } from '@/navigation/types';
import type { Property } from '@/store/api';

interface GalleryProps {
  property: Property;
  initialIndex: number;
}

function Gallery({ property, initialIndex }: GalleryProps): ReactElement {
  const { t } = useTranslation('property');
  const { formatName } = useFormat();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const insetStyle = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const carouselRef = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const { photos } = property;

  function showPhoto(index: number): void {
    setActiveIndex(index);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  return (
    <Column gap="md" isFlexible style={[styles.gallery, insetStyle]}>
      {isFocused && <StatusBar style="light" />}
      <Header backIcon="close" isCentered>
        <Column isFlexible>
          <Text role="heading" variant="subheading" color="inverse" isCentered numberOfLines={1}>
            {formatName(property)}
          </Text>
          <Text aria-live="polite" variant="caption" color="inverseMuted" isCentered>
            {t('gallery.position', { position: activeIndex + 1, total: photos.length })}
          </Text>
        </Column>
      </Header>
      <PhotoCarousel
        ref={carouselRef}
        photos={photos}
        width={width}
        initialIndex={initialIndex}
        onIndexChange={setActiveIndex}
        renderPhoto={(photo, index) => (
          <ZoomablePhoto
            photo={photo}
            label={t('gallery.photo', { position: index + 1, total: photos.length })}
          />
        )}
        style={styles.carousel}
      />
      <PhotoStrip photos={photos} activeIndex={activeIndex} onSelect={showPhoto} />
    </Column>
  );
}

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>): ReactElement {
  const { propertyId, photoIndex = 0 } = route.params;
  return (
    <PropertyLoader propertyId={propertyId} skeleton={<GallerySkeleton />}>
      {(property) => (
        <Gallery
          property={property}
          initialIndex={Math.min(photoIndex, property.photos.length - 1)}
        />
      )}
    </PropertyLoader>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.text },
  carousel: { flex: 1 },
});

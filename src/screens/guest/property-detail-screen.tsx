import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatButton } from '@/components/booking/chat-button';
import { QuoteError } from '@/components/booking/quote-error';
import { StayCalendar, StayTypeSwitch } from '@/components/booking/stay-calendar';
import { FavouriteButton } from '@/components/property/favourite-button';
import { AmenitiesSection } from '@/components/property-detail/amenities-section';
import { LocationSection } from '@/components/property-detail/location-section';
import { PriceBar } from '@/components/property-detail/price-bar';
import { PricesSection } from '@/components/property-detail/prices-section';
import { PropertyBadges } from '@/components/property-detail/property-badges';
import { PropertyDescription } from '@/components/property-detail/property-description';
import { PropertyLoader } from '@/components/property-detail/property-loader';
import { PropertyOverview } from '@/components/property-detail/property-overview';
import { PropertyPage } from '@/components/property-detail/property-page';
import { PropertySkeleton } from '@/components/property-detail/property-skeleton';
import { ReviewsSection } from '@/components/property-detail/reviews-section';
import { ShareButton } from '@/components/property-detail/share-button';
import { TermsSection } from '@/components/property-detail/terms-section';
import { OfflineBanner } from '@/components/state/offline-banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { PersonRow } from '@/components/ui/person-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useRouteStay } from '@/hooks/use-route-stay';
import { useStayQuote } from '@/hooks/use-stay-quote';
import type { RootScreenProps } from '@/navigation/types';
import type { Property } from '@/store/api';
import { getFirstName } from '@/utils/first-name';
import { isolateText } from '@/utils/text';

type ScreenProps = RootScreenProps<'PropertyDetail'>;

function PropertyDetail({
  property,
  navigation,
  route,
}: ScreenProps & { property: Property }): ReactElement {
  const { t } = useTranslation('property');
  const requireSignIn = useRequireSignIn();
  const isOwnListing = useCurrentUser()?.id === property.ownerId;
  const pickerProps = useRouteStay(property);
  const { stay } = pickerProps;
  const stayQuote = useStayQuote(property, stay);
  const { propertyId, guests, isPreview } = route.params;

  function getMainAction(): { label: string; onPress: () => void } {
    if (!isOwnListing) {
      const params = { propertyId, guests, ...stay };
      return { label: t('book'), onPress: () => navigation.navigate('Booking', params) };
    }
    if (isPreview) {
      return { label: t('ownListing.closePreview'), onPress: navigation.goBack };
    }
    return {
      label: t('ownListing.edit'),
      onPress: () => navigation.navigate('PropertyEditor', { propertyId }),
    };
  }

  function openReportForm(): void {
    navigation.navigate('NewTicket', { category: 'complaint', propertyId });
  }

  return (
    <PropertyPage
      property={property}
      headerActions={
        property.status === 'published' && (
          <>
            <ShareButton property={property} />
            <FavouriteButton propertyId={propertyId} variant="outline" size="regular" />
          </>
        )
      }
      footer={
        <PriceBar property={property} stay={stay} quote={stayQuote.quote}>
          <Button {...getMainAction()} />
        </PriceBar>
      }
    >
      <Column gap="lg">
        <OfflineBanner />
        {isOwnListing && <Notice icon="eye" message={t('ownListing.notice')} />}
        <PropertyOverview property={property} />
        <PersonRow
          name={property.ownerName}
          title={t('owner.title', { name: isolateText(getFirstName(property.ownerName)) })}
          detail={t('owner.hint')}
        >
          {!isOwnListing && <ChatButton conversationInput={{ propertyId }} />}
        </PersonRow>
        <Divider />
        <PropertyDescription property={property} />
        <PropertyBadges property={property} quote={stayQuote.quote} />
      </Column>
      <AmenitiesSection amenities={property.amenities} />
      <PricesSection property={property} />
      <Column gap="md">
        <SectionHeader title={t('availability.title')} detail={t('availability.currency')} />
        <StayTypeSwitch {...pickerProps} />
        <StayCalendar {...pickerProps} />
        <QuoteError {...pickerProps} stayQuote={stayQuote} />
      </Column>
      <ReviewsSection property={property} />
      <TermsSection property={property} />
      <LocationSection property={property} />
      {!isOwnListing && (
        <LinkButton
          label={t('report')}
          icon="flag"
          justify="center"
          color="secondary"
          onPress={() => requireSignIn(openReportForm)}
        />
      )}
    </PropertyPage>
  );
}

export function PropertyDetailScreen(props: ScreenProps): ReactElement {
  return (
    <PropertyLoader propertyId={props.route.params.propertyId} skeleton={<PropertySkeleton />}>
      {(property) => <PropertyDetail key={property.id} property={property} {...props} />}
    </PropertyLoader>
  );
}

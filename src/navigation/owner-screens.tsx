export type OwnerParamList = {
  OwnerDashboard: undefined;
  OwnerProperties: undefined;
  OwnerBookings: undefined;
  PropertyEditor: { propertyId?: string } | undefined;
  OwnerCalendar: { propertyId?: string } | undefined;
};

export const ownerScreens = <></>;

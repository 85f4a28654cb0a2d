import type { FieldError, OwnerProperty } from '@/store/api';

import type { PropertyValues } from './property-form';

export const editorSteps = [
  'basics',
  'location',
  'amenities',
  'prices',
  'photos',
  'rules',
] as const;

export type EditorStep = (typeof editorSteps)[number];

export type StepStatus = 'current' | 'complete' | 'incomplete' | 'upcoming';

const fieldsByStep: Record<EditorStep, (keyof PropertyValues | 'mediaIds')[]> = {
  basics: [
    'type',
    'nameAr',
    'nameEn',
    'capacity',
    'bedroomCount',
    'bathroomCount',
    'description',
    'descriptionEn',
  ],
  location: ['lat', 'lng', 'governorate', 'wilayat', 'address'],
  amenities: ['amenities'],
  prices: [
    'priceWeekday',
    'priceWeekend',
    'thursdayIsWeekend',
    'dayUsePriceWeekday',
    'dayUsePriceWeekend',
    'securityDeposit',
  ],
  photos: ['mediaIds'],
  rules: [
    'checkInTime',
    'checkOutTime',
    'dayUseEndTime',
    'bookingMode',
    'cancelPolicy',
    'familiesOnly',
    'partiesAllowed',
    'houseRules',
    'licenceNumber',
  ],
};

export function getStepOfField(field: string): EditorStep | undefined {
  return editorSteps.find((step) => fieldsByStep[step].some((name) => name === field));
}

export function getNextStep(step: EditorStep): EditorStep | undefined {
  return editorSteps[editorSteps.indexOf(step) + 1];
}

export function sortErrorsByStep(errors: FieldError[]): FieldError[] {
  const fields: string[] = editorSteps.flatMap((step) => fieldsByStep[step]);
  return [...errors].sort((a, b) => fields.indexOf(a.field) - fields.indexOf(b.field));
}

function hasPublishError(property: OwnerProperty, step: EditorStep): boolean {
  return property.publishErrors.some(({ field }) => getStepOfField(field) === step);
}

/** A draft resumes at its first incomplete step or, if there is none, at the step with Publish. */
export function getInitialStep(property: OwnerProperty | undefined): EditorStep {
  if (property?.status !== 'draft') {
    return 'basics';
  }
  return editorSteps.find((step) => hasPublishError(property, step)) ?? 'rules';
}

export function getStepStatus(
  step: EditorStep,
  currentStep: EditorStep,
  property: OwnerProperty | undefined,
): StepStatus {
  if (step === currentStep) {
    return 'current';
  }
  const isAhead = editorSteps.indexOf(step) > editorSteps.indexOf(currentStep);
  if (!property || (isAhead && property.status === 'draft')) {
    return 'upcoming';
  }
  return hasPublishError(property, step) ? 'incomplete' : 'complete';
}

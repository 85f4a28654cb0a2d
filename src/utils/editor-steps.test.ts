import { buildOwnerProperty } from '@test/builders/owner';

import { getInitialStep, getStepStatus, sortErrorsByStep } from './editor-steps';

function buildDraftWithout(...fields: string[]) {
  const publishErrors = fields.map((field) => ({ field, code: 'required', message: 'Required' }));
  return buildOwnerProperty({ status: 'draft', publishErrors });
}

describe('getInitialStep', () => {
  it('resumes a draft at its earliest incomplete step', () => {
    expect(getInitialStep(buildDraftWithout('checkInTime', 'mediaIds'))).toBe('photos');
  });

  it('opens a complete draft at the last step', () => {
    expect(getInitialStep(buildDraftWithout())).toBe('rules');
  });

  it('opens a published listing at the first step', () => {
    expect(getInitialStep(buildOwnerProperty())).toBe('basics');
  });
});

describe('sortErrorsByStep', () => {
  it('orders errors as their fields appear in the editor', () => {
    const { publishErrors } = buildDraftWithout('checkInTime', 'lat', 'capacity');

    const actualFields = sortErrorsByStep(publishErrors).map(({ field }) => field);

    expect(actualFields).toEqual(['capacity', 'lat', 'checkInTime']);
  });
});

describe('getStepStatus', () => {
  it.each([
    ['basics', 'complete'],
    ['location', 'incomplete'],
    ['prices', 'current'],
    ['rules', 'upcoming'],
  ] as const)('marks %s of a draft without a pin as %s', (step, expectedStatus) => {
    expect(getStepStatus(step, 'prices', buildDraftWithout('lat'))).toBe(expectedStatus);
  });
});

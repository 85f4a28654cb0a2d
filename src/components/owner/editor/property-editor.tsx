import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Screen } from '@/components/ui/screen';
import { usePropertyEditor } from '@/hooks/use-property-editor';
import { usePublishing } from '@/hooks/use-publishing';
import type { OwnerProperty } from '@/store/api';
import type { EditorStep } from '@/utils/editor-steps';

import { AmenitiesStep } from './amenities-step';
import { BasicsStep } from './basics-step';
import { ChecklistSheet } from './checklist-sheet';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { EditorNotices } from './editor-notices';
import { LocationStep } from './location-step';
import { PhotosStep } from './photos-step';
import { PricesStep } from './prices-step';
import { PublishedSheet } from './published-sheet';
import { RulesStep } from './rules-step';
import { Stepper } from './stepper';
import { UnsavedEditsSheet } from './unsaved-edits-sheet';

export function PropertyEditor({
  initialProperty,
}: {
  initialProperty?: OwnerProperty;
}): ReactElement {
  const editor = usePropertyEditor(initialProperty);
  const publishing = usePublishing(editor);
  const { changeStep, form, photoState, property, scrollRef, showFieldErrors, step } = editor;

  const stepContents: Record<EditorStep, ReactElement> = {
    basics: <BasicsStep isDraft={editor.isDraft} />,
    location: <LocationStep />,
    amenities: <AmenitiesStep />,
    prices: <PricesStep />,
    photos: <PhotosStep photoState={photoState} />,
    rules: <RulesStep isLicenceVerified={property?.isLicenceVerified ?? false} />,
  };
  const header = (
    <>
      <EditorHeader editor={editor} publishing={publishing} />
      <Stepper currentStep={step} property={property} onSelect={changeStep} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={<EditorFooter editor={editor} onPublish={publishing.publishListing} />}
        scrollRef={scrollRef}
      >
        <EditorNotices editor={editor} />
        {stepContents[step]}
      </Screen>
      <ChecklistSheet sheet={publishing.checklistSheet} onSelect={showFieldErrors} />
      <PublishedSheet sheet={publishing.publishedSheet} />
      <UnsavedEditsSheet editor={editor} />
    </FormProvider>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import type { TimePickerProps } from '@/services/services';

/** UTC has no daylight saving, so every clock time exists on the picker's date. */
const PICKER_TIME_ZONE = 'UTC';

function parseClockTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatClockTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

function AndroidTimePicker({ isOpen, value, onConfirm, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: false,
      timeZoneName: PICKER_TIME_ZONE,
      value: parseClockTime(value),
      onValueChange: (_event, date) => {
        onConfirm(formatClockTime(date));
        onClose();
      },
      onDismiss: onClose,
      // `isOpen` would otherwise stay true, and the dialog could not be opened again.
      onError: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}

/** Mounts each time the sheet opens, so the wheel starts from `value`. */
function TimeWheel({ value, onConfirm, onClose }: TimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseClockTime(value));

  function confirmTime(): void {
    onConfirm(formatClockTime(date));
    onClose();
  }

  return (
    <>
      {/* Gives vertical drags to the wheel instead of the sheet. */}
      <GestureDetector gesture={Gesture.Native().disallowInterruption(true)}>
        <Column align="center" collapsable={false}>
          <DateTimePicker
            mode="time"
            display="spinner"
            locale={`${i18n.language}@numbers=latn`}
            timeZoneName={PICKER_TIME_ZONE}
            value={date}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
        </Column>
      </GestureDetector>
      <Button label={t('actions.done')} onPress={confirmTime} />
    </>
  );
}

function IosTimePicker(props: TimePickerProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <TimeWheel {...props} />
    </Sheet>
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

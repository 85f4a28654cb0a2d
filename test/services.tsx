import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/map';
import type { Services, TimePickerProps } from '@/services/services';

/** Tests call its props with `fireEvent(screen.getByTestId('map'), 'viewportChange', …)`. */
function StubMapView({ markers = [] }: MapViewProps) {
  return (
    <View testID="map">
      {markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}

/** Tests pick a time with `fireEvent(screen.getByTestId('time-picker'), 'confirm', '15:00')`. */
function StubTimePicker({ isOpen, onClose }: TimePickerProps) {
  return isOpen ? <Pressable testID="time-picker" onPress={onClose} /> : null;
}

/** Every method is a Jest mock. Permissions start undetermined and are granted on request. */
export function createMockServices() {
  let storedToken: string | null = null;
  const services: Services = {
    apiUrl: 'https://areesh.test',
    browser: { openPaymentPage: jest.fn(async () => {}), openPage: jest.fn(async () => {}) },
    layoutDirection: { isRtl: jest.fn(() => false), setRtl: jest.fn() },
    location: {
      getPermissionStatus: jest.fn().mockResolvedValue('undetermined'),
      getCurrentPosition: jest.fn().mockResolvedValue({ lat: 23.588, lng: 58.383 }),
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      getDeviceName: jest.fn(() => 'Test phone'),
      createCredential: jest.fn().mockResolvedValue({ id: 'credential-1' }),
      getCredential: jest.fn().mockResolvedValue({ id: 'credential-1' }),
    },
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue({ isPermissionDenied: false, uris: [] }),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    push: {
      getPermissionStatus: jest.fn().mockResolvedValue('undetermined'),
      requestPermission: jest.fn(async () => {
        jest.mocked(services.push.getPermissionStatus).mockResolvedValue('granted');
        return 'granted' as const;
      }),
      getDeviceToken: jest.fn().mockResolvedValue({ platform: 'ios', token: 'push-token-1' }),
      addTapListener: jest.fn(() => () => {}),
    },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      deleteSharedFile: jest.fn(),
    },
    system: { openSettings: jest.fn(async () => {}), reloadApp: jest.fn(async () => {}) },
    tokenStorage: {
      readToken: jest.fn(async () => storedToken),
      writeToken: jest.fn(async (token) => void (storedToken = token)),
      deleteToken: jest.fn(async () => void (storedToken = null)),
    },
    MapView: StubMapView,
    TimePicker: StubTimePicker,
  };
  return jest.mocked(services);
}

export type MockServices = ReturnType<typeof createMockServices>;

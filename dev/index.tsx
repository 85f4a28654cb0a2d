import './browser-compatibility';
import './browser-gestures';
import './font-scale';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app';
import { navigationRef } from '@/navigation/navigators';
import type { Services } from '@/services/services';

import { fakeBrowser } from './fakes/browser';
import { fakeLocation } from './fakes/location';
import { fakePasskeys } from './fakes/passkeys';
import { fakePhotoPicker } from './fakes/photo-picker';
import { fakePush } from './fakes/push';
import { fakeShareSheet } from './fakes/share-sheet';
import { fakeLayoutDirection, fakeSystem, fakeTokenStorage } from './fakes/system';
import { FakeTimePicker } from './fakes/time-picker';
import { FakeMapView } from './map/fake-map-view';
import { storageKeys } from './storage-keys';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

const services: Services = {
  apiUrl: localStorage.getItem(storageKeys.apiUrl) ?? DEFAULT_API_URL,
  browser: fakeBrowser,
  layoutDirection: fakeLayoutDirection,
  location: fakeLocation,
  passkeys: fakePasskeys,
  photoPicker: fakePhotoPicker,
  push: fakePush,
  shareSheet: fakeShareSheet,
  system: fakeSystem,
  tokenStorage: fakeTokenStorage,
  MapView: FakeMapView,
  TimePicker: FakeTimePicker,
};

// react-native-web has a stub I18nManager, and takes the direction from these props instead.
const localeProps = fakeLayoutDirection.isRtl()
  ? { dir: 'rtl', lang: 'ar' }
  : { dir: 'ltr', lang: 'en' };

// Playwright opens screens through this reference.
Object.assign(globalThis, { navigationRef });

function PreviewRoot(): ReactElement {
  return (
    <View {...localeProps} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
}

registerRootComponent(PreviewRoot);

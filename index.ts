import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { browser } from '@/device/browser';
import { location } from '@/device/location';
import { createMapView } from '@/device/map-view';
import { passkeys } from '@/device/passkeys';
import { photoPicker } from '@/device/photo-picker';
import { push } from '@/device/push';
import { shareSheet } from '@/device/share-sheet';
import { layoutDirection, system } from '@/device/system';
import { TimePicker } from '@/device/time-picker';
import { tokenStorage } from '@/device/token-storage';
import type { Services } from '@/services/services';

const services: Services = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  browser,
  layoutDirection,
  location,
  passkeys,
  photoPicker,
  push,
  shareSheet,
  system,
  tokenStorage,
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  TimePicker,
};

registerRootComponent(() => createElement(App, { services }));

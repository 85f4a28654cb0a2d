import type { ComponentType } from 'react';

import type { MapViewProps } from './map';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Keeps the session token in the keychain or keystore. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Requests the permission if it is undetermined. Resolves to null without a position. */
  getCurrentPosition(): Promise<{ lat: number; lng: number } | null>;
}

export interface PushService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the APNs or FCM token, or to null if the device cannot obtain one. */
  getDeviceToken(): Promise<{ platform: 'ios' | 'android'; token: string } | null>;
  /**
   * Calls `listener` with the data of each tapped notification, including the one that launched
   * the app. Returns a function that removes the listener.
   */
  addTapListener(listener: (data: Record<string, unknown>) => void): () => void;
}

/** WebAuthn options or a credential, in JSON form. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve to null if the user cancels the system dialog. */
export interface PasskeyService {
  isSupported(): boolean;
  getDeviceName(): string | undefined;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export interface PhotoPicker {
  /** Requests the permission and opens the library. `uris` is empty if the user cancels. */
  pickPhotos(maxCount: number): Promise<{ isPermissionDenied: boolean; uris: string[] }>;
  /** Downscales the photo, re-encodes it as JPEG and returns the body of `POST /media`. */
  createUploadBody(uri: string): Promise<FormData>;
}

export interface Browser {
  /** Resolves when the page returns to the app or is closed. Only the server knows the outcome. */
  openPaymentPage(url: string): Promise<void>;
  openPage(url: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Leaves the file in the app's cache until `deleteSharedFile`. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
  deleteSharedFile(fileName: string): void;
}

export interface LayoutDirection {
  isRtl(): boolean;
  /** Takes effect when the app next loads. */
  setRtl(isRtl: boolean): void;
}

export interface SystemService {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  reloadApp(): Promise<void>;
}

export interface TimePickerProps {
  isOpen: boolean;
  title: string;
  /** The initial time as `HH:mm`. */
  value: string;
  onConfirm: (value: string) => void;
  /** Called whenever the picker closes, after `onConfirm` too. */
  onClose: () => void;
}

/** Every capability that needs a device. The entry point passes the implementations to `App`. */
export interface Services {
  /** The server's origin, without `/v1` or a trailing slash. */
  apiUrl: string;
  browser: Browser;
  layoutDirection: LayoutDirection;
  location: LocationService;
  passkeys: PasskeyService;
  photoPicker: PhotoPicker;
  push: PushService;
  shareSheet: ShareSheet;
  system: SystemService;
  tokenStorage: TokenStorage;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

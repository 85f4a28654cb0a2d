/** A software WebAuthn authenticator with one ES256 credential, which it keeps in localStorage. */
import type { PasskeyService, WebAuthnJson } from '@/services/services';

import { storageKeys } from '../storage-keys';

interface StoredCredential {
  id: string;
  userHandle: string;
  privateKey: JsonWebKey;
}

type Bytes = number[];

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;
const SIGNATURE_COUNTER = [0, 0, 0, 0];
const ANONYMOUS_AAGUID: Bytes = Array(16).fill(0);

function encodeText(text: string): Bytes {
  return [...new TextEncoder().encode(text)];
}

function encodeBase64Url(bytes: Bytes): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function encodeCborText(text: string): Bytes {
  return [0x60 + text.length, ...encodeText(text)];
}

function encodeCborBytes(bytes: Bytes): Bytes {
  return [0x58, bytes.length, ...bytes];
}

/** Encodes an uncompressed P-256 point as the CBOR map { kty, alg, crv, x, y }. */
function encodeCoseKey(point: Bytes): Bytes {
  const x = encodeCborBytes(point.slice(1, 33));
  const y = encodeCborBytes(point.slice(33));
  return [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01, 0x21, ...x, 0x22, ...y];
}

/** Encodes the CBOR map { fmt: "none", attStmt: {}, authData }. */
function encodeAttestation(authenticatorData: Bytes): Bytes {
  const format = [...encodeCborText('fmt'), ...encodeCborText('none')];
  const statement = [...encodeCborText('attStmt'), 0xa0];
  const data = [...encodeCborText('authData'), ...encodeCborBytes(authenticatorData)];
  return [0xa3, ...format, ...statement, ...data];
}

function encodeDerInteger(bytes: Bytes): Bytes {
  const digits = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const content = (digits[0] ?? 0) >= 0x80 ? [0, ...digits] : digits;
  return [0x02, content.length, ...content];
}

/** WebCrypto concatenates r and s, and WebAuthn expects their DER sequence. */
function encodeDerSignature(signature: Bytes): Bytes {
  const content = [signature.slice(0, 32), signature.slice(32)].flatMap(encodeDerInteger);
  return [0x30, content.length, ...content];
}

async function readBytes(buffer: Promise<ArrayBuffer>): Promise<Bytes> {
  return [...new Uint8Array(await buffer)];
}

function hashBytes(bytes: Bytes): Promise<Bytes> {
  return readBytes(crypto.subtle.digest('SHA-256', Uint8Array.from(bytes)));
}

async function buildAuthenticatorData(rpId: string, flags: number): Promise<Bytes> {
  return [...(await hashBytes(encodeText(rpId))), flags, ...SIGNATURE_COUNTER];
}

function buildClientData(type: string, challenge: unknown, rpId: string): Bytes {
  return encodeText(JSON.stringify({ type, challenge, origin: `https://${rpId}` }));
}

function buildCredential(id: string, response: Record<string, string>): WebAuthnJson {
  return { id, rawId: id, type: 'public-key', response };
}

async function createCredential(options: WebAuthnJson): Promise<WebAuthnJson> {
  const { rp, user } = options as { rp: { id: string }; user: { id: string } };
  const keyPair = await crypto.subtle.generateKey(ES256, true, ['sign']);
  const idBytes = [...crypto.getRandomValues(new Uint8Array(16))];
  const credential: StoredCredential = {
    id: encodeBase64Url(idBytes),
    userHandle: user.id,
    privateKey: await crypto.subtle.exportKey('jwk', keyPair.privateKey),
  };
  localStorage.setItem(storageKeys.passkey, JSON.stringify(credential));

  const authenticatorData = [
    await buildAuthenticatorData(rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
    ANONYMOUS_AAGUID,
    [0, idBytes.length],
    idBytes,
    encodeCoseKey(await readBytes(crypto.subtle.exportKey('raw', keyPair.publicKey))),
  ].flat();
  return buildCredential(credential.id, {
    clientDataJSON: encodeBase64Url(buildClientData('webauthn.create', options.challenge, rp.id)),
    attestationObject: encodeBase64Url(encodeAttestation(authenticatorData)),
  });
}

async function getCredential(options: WebAuthnJson): Promise<WebAuthnJson> {
  const storedJson = localStorage.getItem(storageKeys.passkey);
  if (!storedJson) {
    throw new Error(`localStorage has no ${storageKeys.passkey}`);
  }
  const { id, userHandle, privateKey } = JSON.parse(storedJson) as StoredCredential;
  const rpId = String(options.rpId);
  const clientData = buildClientData('webauthn.get', options.challenge, rpId);
  const authenticatorData = await buildAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);

  const signingKey = await crypto.subtle.importKey('jwk', privateKey, ES256, false, ['sign']);
  const message = Uint8Array.from([...authenticatorData, ...(await hashBytes(clientData))]);
  const signature = await readBytes(crypto.subtle.sign(ES256, signingKey, message));
  return buildCredential(id, {
    clientDataJSON: encodeBase64Url(clientData),
    authenticatorData: encodeBase64Url(authenticatorData),
    signature: encodeBase64Url(encodeDerSignature(signature)),
    userHandle,
  });
}

export const fakePasskeys: PasskeyService = {
  isSupported: () => localStorage.getItem(storageKeys.hasPasskeySupport) !== 'false',
  getDeviceName: () => 'Browser preview',
  createCredential,
  getCredential,
};

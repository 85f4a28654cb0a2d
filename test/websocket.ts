import { WebSocket } from 'ws';

// Node 20 has no WebSocket, and socket.io-client reads the global once, when it is imported.
Object.assign(globalThis, { WebSocket });

// engine.io-client constructs its WebSocket differently when it detects React Native.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

import { TextDecoder } from 'node:util';

// jest-expo installs Expo's UTF-8-only TextDecoder, but @exodus/bytes loads its Node build here.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });

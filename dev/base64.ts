import { strFromU8, strToU8 } from 'fflate';

const IS_LATIN1 = true;

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, IS_LATIN1));
}

export function decodeBase64(base64: string): Uint8Array {
  return strToU8(atob(base64), IS_LATIN1);
}

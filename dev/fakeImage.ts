import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

const fakeImageSchema = z.object({ width: z.number(), height: z.number(), mimeType: z.string() });

/** A fake image file holds this description as JSON instead of pixels. */
export type FakeImage = z.infer<typeof fakeImageSchema>;

export function encodeFakeImage(image: FakeImage): Uint8Array {
  return strToU8(JSON.stringify(image));
}

export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  return fakeImageSchema.parse(JSON.parse(strFromU8(bytes)));
}

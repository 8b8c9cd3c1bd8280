import type { FakeDisk } from '../fakeDisk';

export interface BrowserDisk extends FakeDisk {
  /** Returns a URI that both the browser and this disk can open: an object URL with `fileUri` as its fragment. */
  getObjectUri(fileUri: string): string;
}

function getFileUri(uri: string): string {
  return uri.replace(/^blob:[^#]*#/, '');
}

export function createBrowserDisk(disk: FakeDisk): BrowserDisk {
  const objectUrlByFileUri = new Map<string, string>();

  function revokeObjectUrl(fileUri: string): void {
    URL.revokeObjectURL(objectUrlByFileUri.get(fileUri) ?? '');
    objectUrlByFileUri.delete(fileUri);
  }

  return {
    keys: () => disk.keys(),
    get: (uri) => disk.get(getFileUri(uri)),
    set(fileUri, bytes) {
      disk.set(fileUri, bytes);
      revokeObjectUrl(fileUri);
    },
    delete(uri) {
      disk.delete(getFileUri(uri));
      revokeObjectUrl(getFileUri(uri));
    },
    getObjectUri(fileUri) {
      const bytes = disk.get(fileUri);
      if (bytes === undefined) return fileUri;
      const objectUrl = objectUrlByFileUri.get(fileUri) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrlByFileUri.set(fileUri, objectUrl);
      return `${objectUrl}#${fileUri}`;
    },
  };
}

export async function readBlobBytes(blob: Pick<Blob, 'arrayBuffer'>): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

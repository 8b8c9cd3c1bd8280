import { Asset } from 'expo-asset';

const fontContext = require.context('../../assets/fonts', false, /\.woff2$/);

export function getFontAsset(fileName: string): Asset {
  return Asset.fromModule(fontContext(`./${fileName}`));
}

import { registerRootComponent } from 'expo';
import { Alert, DevSettings } from 'react-native';
import { AppRoot } from '../../src/AppRoot';
import { createDeviceServices } from '../../src/platform/createDeviceServices';
import { createFakeAdProvider } from '../ads.fake';
import { PlaceholderBanner } from '../PlaceholderBanner';
import { SEED_PRESETS } from '../seed/seedPresets';
import { writeSeedData } from '../seed/writeSeedData';
import { createStandInModes, standInModesSchema } from '../standInModes';

const modes = createStandInModes();
const services = {
  ...createDeviceServices(),
  adProvider: createFakeAdProvider(modes, {
    BannerView: PlaceholderBanner,
    presentInterstitial: async () => Alert.alert('Advertisement', 'Placeholder for a full-screen ad.'),
  }),
};

for (const { label, createSeedData } of SEED_PRESETS) {
  DevSettings.addMenuItem(label, async () => {
    await writeSeedData(services, createSeedData());
    DevSettings.reload();
  });
}

for (const mode of standInModesSchema.shape.ads.unwrap().options) {
  DevSettings.addMenuItem(`Ads: ${mode}`, () => {
    modes.ads = mode;
  });
}

registerRootComponent(() => <AppRoot services={services} />);

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/createNativeServices';
import { parseReleaseAddresses } from '@/lib/services/releaseAddresses';

const services = createNativeServices({
  addresses: parseReleaseAddresses(process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_LIVE_URL),
  requireEncryption: true,
});

registerRootComponent(() => <App services={services} />);

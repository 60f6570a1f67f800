import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createNativeServices } from '@/app/createNativeServices';

import { DEV_ADDRESSES } from './addresses';

// Expo Go has no SQLCipher, and the development server has no TLS.
const services = createNativeServices({ addresses: DEV_ADDRESSES, requireEncryption: false });

registerRootComponent(() => <App services={services} />);

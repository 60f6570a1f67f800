import type { ServerAddresses } from '@/lib/services/httpServer';

export const DEV_ADDRESSES: ServerAddresses = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  liveUrl: process.env.EXPO_PUBLIC_LIVE_URL ?? 'http://localhost:8001',
};

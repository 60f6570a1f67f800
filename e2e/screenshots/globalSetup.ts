import { startServers } from '@/e2e/support/startServers';

export default function setUpScreenshots(): Promise<() => Promise<void>> {
  return startServers({ withDemoData: true });
}

import { startServers } from './support/startServers';

export default function setUpTests(): Promise<() => Promise<void>> {
  return startServers({ withDemoData: false });
}

const listeners = new Set<() => void>();
let isSwitchedOff = false;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);

export function isOnline(): boolean {
  return navigator.onLine && !isSwitchedOff;
}

export function setAirplaneMode(isEnabled: boolean): void {
  isSwitchedOff = isEnabled;
  notifyListeners();
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const reportState = (): void => listener(isOnline());
  listeners.add(reportState);
  reportState();
  return () => listeners.delete(reportState);
}

export const fetchWhenOnline: typeof fetch = (input, init) =>
  isOnline() ? fetch(input, init) : Promise.reject(new TypeError('Network request failed'));

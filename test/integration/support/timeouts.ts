export const SETUP_TIMEOUT_MS = 300_000;

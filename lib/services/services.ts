import type { ComponentType } from 'react';

import type { AuthApi } from '@/lib/api/authApi';
import type { ApiClient } from '@/lib/api/client';
import type { SyncApi } from '@/lib/api/syncApi';
import type { CalendarDate } from '@/lib/dates';
import type { SqlDriver } from '@/lib/db/driver';

import type { Clock } from './clock';
import type { SecureStorage } from './secureStorage';

export interface LiveConnection {
  /** Connects again if the server refused or closed the connection. */
  resume(): void;
  close(): void;
}

export interface Server {
  apiUrl: string;
  fetch: typeof fetch;
  createAuthApi(client: ApiClient): AuthApi;
  createSyncApi(client: ApiClient): SyncApi;
  connectLive(getAccessToken: () => Promise<string | undefined>, onChange: () => void): LiveConnection;
}

export interface SharedFile {
  name: string;
  mimeType: string;
}

/** Each method opens the system's share or print sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareBytes(file: SharedFile, bytes: Uint8Array): Promise<void>;
  /** Streams `url` to disk, so the file never has to fit in memory. */
  shareDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
  shareHtmlAsPdf(name: string, html: string): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Removes every file that the methods above left on the device. */
  removeSharedFiles(): void;
}

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  startsOnYear?: boolean;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** Everything the app needs from outside itself. The entry point supplies it. */
export interface Services {
  server: Server;
  sqlDriver: SqlDriver;
  secureStorage: SecureStorage;
  clock: Clock;
  /** Returns a UUID from a cryptographic random source. */
  createId(): string;
  /** `subscribe` also reports the current state. It returns the function that unsubscribes. */
  network: { subscribe(listener: (isOnline: boolean) => void): () => void };
  device: { getLocaleTags(): string[]; getTimeZone(): string };
  sharing: Sharing;
  haptics: { notifySuccess(): void; notifyWarning(): void };
  /** `block` returns the function that allows screenshots again. */
  screenCapture: { block(): () => void };
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

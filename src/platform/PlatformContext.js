import { createContext, useContext } from 'react';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} type MIME type.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany
 *   Atomic up to 999 entries; more are written in batches, in insertion order.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<string[]>} getAllKeys
 * @property {() => Promise<void>} clear
 */

/**
 * @typedef {object} DownloadRequest
 * @property {string} url
 * @property {Record<string, string>} [headers]
 * @property {string} name
 * @property {string} type
 * @property {number} timeoutMs
 */

/**
 * @typedef {object} Files
 * @property {() => Promise<LocalFile | null>} pickImage Null when canceled.
 *   Rejects with `error.code === 'permission'` when photo access is denied.
 * @property {() => Promise<LocalFile | null>} pickCsvFile Null when canceled.
 * @property {(file: LocalFile) => Promise<FormData>} createFormData One part, named `file`.
 * @property {(file: LocalFile) => Promise<ArrayBuffer>} readBytes
 * @property {(file: LocalFile, byteCount: number) => Promise<string>} readAsciiPrefix
 * @property {(content: { name: string, type: string, base64: string }) => Promise<LocalFile>} saveBase64
 * @property {(request: DownloadRequest) => Promise<{ status: number, file: LocalFile | null }>} downloadFile
 *   `file` is null unless `status` is 200. Rejects on a timeout or a network error.
 */

/**
 * @typedef {object} ImageCache Survives restarts and is never evicted by the system.
 * @property {(key: string, url: string) => Promise<{ byteCount: number }>} saveImage
 *   Rejects unless the response status is 200.
 * @property {(key: string) => Promise<string | null>} getImageUri
 * @property {(key: string) => Promise<void>} deleteImage
 */

/**
 * @typedef {{ status: 'granted', lat: number, lng: number } | { status: 'denied' | 'unavailable' }} PositionResult
 */

/**
 * Dates are `YYYY-MM-DD`. The picker is open while mounted, and ends with one
 * call to either `onSelect` or `onDismiss`.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onSelect
 * @property {() => void} onDismiss
 */

/**
 * Everything that the app needs from the device. The entry point supplies it.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl Without a trailing slash.
 * @property {() => string} createId Returns a UUID.
 * @property {KeyValueStorage} storage The app's main database.
 * @property {(databaseName: string) => KeyValueStorage} openStorage
 * @property {{ readToken: () => Promise<string | null>, saveToken: (token: string) => Promise<void>, clearToken: () => Promise<void> }} keychain
 * @property {{ subscribeToConnection: (listener: (isConnected: boolean) => void) => () => void }} network
 *   Reports the current state, then each change. Returns the unsubscribe function.
 * @property {{ getCurrentPosition: () => Promise<PositionResult> }} location
 * @property {{ playTap: () => void, playWarning: () => void }} haptics
 * @property {{ copyText: (text: string) => Promise<void> }} clipboard
 * @property {{ shareFile: (file: LocalFile) => Promise<void>, shareText: (text: string) => Promise<void> }} share
 *   Also resolves when the user cancels.
 * @property {Files} files
 * @property {ImageCache} imageCache
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType} Map
 */

export const PlatformContext = createContext(null);

/** @returns {Platform} */
export const usePlatform = () => {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
};

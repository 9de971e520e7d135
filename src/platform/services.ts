import type { ComponentType, ReactNode } from 'react';

import type { IdGenerator, LocalDate, LocalTime, Settings } from '../domain/types';
import type { PageLayout } from '../export/pageLayout';
import type { WidgetSnapshot } from '../widget/snapshotTypes';

export type SqlValue = string | number | null;

/** One SQLite connection. The caller runs one statement at a time. */
export interface SqliteConnection {
  /** Runs any single statement and returns its rows, or an empty list if it yields none. */
  executeQuery(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface DeviceInfo extends Settings {
  /** IANA name. */
  timeZone: string;
  /** ISO 3166-1 alpha-2 code, or null when the device reports none. */
  regionCode: string | null;
}

export type FileKind = 'pdf' | 'ics' | 'json';

/** A file in the export cache, ready for the share sheet. */
export interface ExportedFile {
  uri: string;
  /** Includes the extension. */
  name: string;
  kind: FileKind;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  writeTextFile(name: string, kind: 'ics' | 'json', content: string): Promise<ExportedFile>;
  writePdfFile(name: string, html: string, pageLayout: PageLayout): Promise<ExportedFile>;
  /** Resolves when the share sheet closes. A cancellation is indistinguishable from a success. */
  shareFile(file: ExportedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes exported files and the picker's copies from the cache. */
  clearCachedFiles(): Promise<void>;
}

export interface Toast {
  title: string;
  kind: 'success' | 'error';
}

export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface Dialog<ActionId extends string> {
  title: string;
  message?: string;
  /** At most two, because an Android alert has three buttons and one of them cancels. */
  actions: [DialogAction<ActionId>] | [DialogAction<ActionId>, DialogAction<ActionId>];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface PickerProps<Value> {
  /** Accessible name of the field. */
  label: string;
  value: Value;
  /** `value` as the user reads it, for assistive technology. */
  valueText: string;
  onChange(value: Value): void;
  /** The field's appearance. Pressing it opens the platform's picker. */
  children: ReactNode;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  weekStart: Settings['weekStart'];
}

export interface TimePickerProps extends PickerProps<LocalTime> {
  hour24: boolean;
}

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Services {
  openDatabase(): Promise<SqliteConnection>;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
  /** Reads the device's current values on every call. */
  getDeviceInfo(): DeviceInfo;
  generateId: IdGenerator;
  files: FileService;
  showToast(toast: Toast): void;
  /** Resolves to the id of the chosen action, or to null when the user cancels. */
  showDialog<ActionId extends string>(dialog: Dialog<ActionId>): Promise<ActionId | null>;
  triggerHaptic(kind: 'selection' | 'impact'): void;
  publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Calls `listener` when a tap on the widget opens the running app. Returns the unsubscriber. */
  subscribeToWidgetOpen(listener: () => void): () => void;
  hideSplashScreen(): void;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

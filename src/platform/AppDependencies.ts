import type { ComponentType } from 'react';
import type { KeyValueStore } from '../data/KeyValueStore';
import type { SqlConnection } from '../data/SqlConnection';
import type { CalendarDate } from '../domain/types';

/** The picker is open while it is mounted, and calls exactly one callback. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** Everything that differs between the phone, the preview and tests. */
export interface AppDependencies {
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  getNow(): Date;
  /** A BCP 47 tag. Its region presets the currency. */
  getLocale(): string;
  generateId(): string;
  triggerHaptic(): void;
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves when the share sheet closes, even if the user cancelled it. */
  shareText(content: { title: string; message: string }): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** The newest listener consumes Android's back button. Returns the unsubscribe function. */
  subscribeToBackButton(listener: () => void): () => void;
}

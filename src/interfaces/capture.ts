import type { ComponentType, Ref } from 'react';

import type { Person } from './models';

/** `undetermined`: the system can still show its prompt. `denied`: only its settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onUnavailable: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoLibrary {
  /** Resolves to the URI of a temporary file, or to `null` on cancel. */
  pickPhoto(): Promise<string | null>;
  /** Resolves to the photo that was picked after Android destroyed the app, if there is one. */
  getPendingPhoto(): Promise<string | null>;
}

export interface ImageProcessor {
  /**
   * Re-encodes `sourceUri` as an upright JPEG without metadata, rotated clockwise by
   * `rotationDegrees` (a multiple of 90) and no larger than `MAX_PHOTO_PIXELS`. Resolves to the
   * URI of a temporary file and leaves the source in place. Rejects if decoding fails.
   */
  normalizePhoto(sourceUri: string, rotationDegrees: number): Promise<string>;
}

export type ContactPickResult =
  { outcome: 'picked'; person: Person } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface ContactPicker {
  /** `person.name` is empty for a contact that has only a company. */
  pickContact(): Promise<ContactPickResult>;
}

/** Dates are local calendar dates, `YYYY-MM-DD`. */
export interface DatePickerOptions {
  date: string;
  maximumDate: string;
  onSelect: (date: string) => void;
}

export type DatePicker =
  | { presentation: 'inline'; Calendar: ComponentType<DatePickerOptions> }
  | { presentation: 'dialog'; openDialog(options: DatePickerOptions): void };

import type { ComponentType, Ref } from 'react';

import type { PictureEdit } from './bill';
import type { Size } from './geometry';
import type { Person } from './models';

/** `undetermined`: the system can still show its prompt. `denied`: only its settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** A temporary file, and the edit that is yet to be applied to it. */
export interface Photo {
  uri: string;
  edit: PictureEdit;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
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

export interface LibraryPicture {
  /** A temporary file. */
  uri: string;
  /** `false` if the system could not read a width and a height from the file. */
  isPicture: boolean;
  /** The calendar date in its EXIF data. */
  takenOn: string | null;
}

export interface PhotoLibrary {
  /** Resolves to no picture on cancel. Some Android pickers ignore `maxCount`. */
  pickPictures(maxCount: number): Promise<LibraryPicture[]>;
  /** Resolves to the pictures that were picked after Android destroyed the app. */
  getPendingPictures(): Promise<LibraryPicture[]>;
}

export interface PickedFile {
  /** A temporary copy. */
  uri: string;
  name: string;
}

export interface FilePicker {
  /** Resolves to `null` on cancel. The file need not have the type `mimeType`. */
  pickFile(mimeType: string): Promise<PickedFile | null>;
}

export interface PreparedPicture {
  /** A temporary file. */
  uri: string;
  /** Only a picture with transparency is a PNG. */
  extension: 'jpg' | 'png';
}

export interface ImageProcessor {
  /** Resolves to a size that has the proportions of the upright picture. */
  measurePicture(uri: string): Promise<Size>;
  /**
   * Applies `edit`, and encodes the result upright, without metadata and with at most
   * `MAX_PHOTO_PIXELS`. Leaves the source in place. Resolves to `null` if decoding fails.
   */
  preparePicture(uri: string, edit: PictureEdit): Promise<PreparedPicture | null>;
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

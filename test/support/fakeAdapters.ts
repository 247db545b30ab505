import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { useEffect, useImperativeHandle } from 'react';

import { NO_EDIT } from '@/utils/pictureEdit';

import { createFakeFileStore } from './fakeFileStore';
import { buildJpeg, buildPdf, readJpegLabel } from './sampleFiles';
import { createSqlSnapshots, openSqlite } from './sqlite';

/** Shared by all fake devices, so that their ids differ. */
let uuidCount = 0;

function createFakeNotifier() {
  const reports = [];
  return { reports, reportError: (error, context) => void reports.push({ error, ...context }) };
}

function createSubscriber(events, eventName) {
  return (listener) => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };
}

function createFakeNetworkMonitor() {
  const events = new EventEmitter();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: createSubscriber(events, 'change'),
    setConnected(value) {
      isConnected = value;
      events.emit('change', value);
    },
  };
}

function createFakeSystem() {
  const events = new EventEmitter();
  return {
    getLanguage: jest.fn(() => 'en'),
    lockPhoneOrientation: jest.fn(() => () => undefined),
    appVersion: '1.2.3',
    createUuid: () => `3f2a9c1e-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    cloudBackupQuotaBytes: null,
    computeMd5: async (bytes) => createHash('md5').update(bytes).digest('hex'),
    hideSplashScreen: jest.fn(),
    openAppSettings: jest.fn(),
    playSuccessHaptic: jest.fn(async () => undefined),
    subscribeToForeground: createSubscriber(events, 'foreground'),
    subscribeToBackground: createSubscriber(events, 'background'),
    interceptBackButton: createSubscriber(events, 'back'),
    enterForeground: () => events.emit('foreground'),
    enterBackground: () => events.emit('background'),
    pressBackButton: () => events.listeners('back').at(-1)(),
  };
}

export function buildPhoto(fileStore, label = 'camera') {
  return { uri: fileStore.addTemporaryFile(buildJpeg(label)), edit: NO_EDIT };
}

export function buildLibraryPicture(fileStore, label = 'library', overrides = {}) {
  return {
    uri: fileStore.addTemporaryFile(buildJpeg(label)),
    isPicture: true,
    takenOn: null,
    ...overrides,
  };
}

function createFakeImageProcessor(fileStore) {
  return {
    measurePicture: async () => ({ width: 900, height: 1200 }),
    preparePicture: jest.fn(async (uri, { rotationDegrees }) => {
      const label = `${readJpegLabel(fileStore.getContent(uri))} ${rotationDegrees}°`;
      return { uri: fileStore.addTemporaryFile(buildJpeg(label)), extension: 'jpg' };
    }),
  };
}

function createFakeCamera(fileStore) {
  const takePhoto = jest.fn(async () => buildPhoto(fileStore));
  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    takePhoto,
    Viewfinder,
  };
}

/** A prepared picture's label names its source and rotations. A PDF has its HTML as its subject. */
export async function createFakeAdapters() {
  const fileStore = createFakeFileStore();
  const adapters = {
    sql: await openSqlite(),
    openSqlConnection: jest.fn(async () => adapters.sql),
    fileStore,
    sqlSnapshots: createSqlSnapshots(fileStore),
    filePicker: { pickFile: jest.fn(async () => null) },
    camera: createFakeCamera(fileStore),
    photoLibrary: {
      pickPictures: jest.fn(async () => [buildLibraryPicture(fileStore)]),
      getPendingPictures: jest.fn(async () => []),
    },
    imageProcessor: createFakeImageProcessor(fileStore),
    contactPicker: { pickContact: jest.fn() },
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
    pdfRenderer: {
      usesCssPageMargins: true,
      renderPdf: jest.fn(async (html) =>
        fileStore.addTemporaryFile(await buildPdf(1, (pdf) => pdf.setSubject(html))),
      ),
    },
    PdfView: jest.fn(() => null),
    mailComposer: {
      isAvailable: jest.fn(async () => true),
      composeMail: jest.fn(async () => 'done'),
    },
    shareSheet: { shareFile: jest.fn(async () => 'unknown') },
    printer: { printPdf: jest.fn(async () => 'done') },
    dropbox: {
      linkAccount: jest.fn(async () => ({
        outcome: 'linked',
        accountId: 'dbid:1',
        accountName: 'Jonas Weber',
      })),
      unlinkAccount: jest.fn(async () => undefined),
      hasToken: jest.fn(async () => true),
      uploadFile: jest.fn(async (remotePath) => ({ outcome: 'done', remotePath })),
    },
    networkMonitor: createFakeNetworkMonitor(),
    crashReporter: createFakeNotifier(),
    system: createFakeSystem(),
  };
  return adapters;
}

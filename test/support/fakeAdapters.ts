import { EventEmitter } from 'node:events';
import { useEffect, useImperativeHandle } from 'react';

import { createFakeFileStore } from './fakeFileStore';
import { openSqlite } from './sqlite';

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
  let uuidCount = 0;
  return {
    getLanguage: jest.fn(() => 'en'),
    lockPhoneOrientation: jest.fn(() => () => undefined),
    appVersion: '1.2.3',
    createUuid: () => `3f2a9c1e-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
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

function createFakeCamera() {
  const takePhoto = jest.fn(async () => 'camera.jpg');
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

/** A stored photo names its source, and a stored PDF contains its HTML. */
export async function createFakeAdapters() {
  const fileStore = createFakeFileStore();
  const adapters = {
    sql: await openSqlite(),
    openSqlConnection: jest.fn(async () => adapters.sql),
    fileStore,
    camera: createFakeCamera(),
    photoLibrary: {
      pickPhoto: jest.fn(async () => 'library.heic'),
      getPendingPhoto: jest.fn(async () => null),
    },
    imageProcessor: {
      normalizePhoto: jest.fn(async (uri) => fileStore.createTemporaryFile(`JPEG of ${uri}`)),
    },
    contactPicker: { pickContact: jest.fn() },
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
    pdfRenderer: {
      usesCssPageMargins: true,
      renderPdf: jest.fn(async (html) => fileStore.createTemporaryFile(html)),
    },
    PdfView: jest.fn(() => null),
    mailComposer: {
      isAvailable: jest.fn(async () => true),
      composeMail: jest.fn(async () => 'done'),
    },
    shareSheet: { sharePdf: jest.fn(async () => 'unknown') },
    printer: { printPdf: jest.fn(async () => 'done') },
    dropbox: {
      linkAccount: jest.fn(async () => ({ outcome: 'linked', accountName: 'Jonas Weber' })),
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

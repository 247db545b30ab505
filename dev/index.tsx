import './preview.css';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/App';

import { createPreviewAdapters } from './createPreviewAdapters';

const adapters = createPreviewAdapters();
// Browser tests listen for this event to inspect storage and to inject faults.
dispatchEvent(new CustomEvent('previewadapters', { detail: adapters }));

registerRootComponent(createRootComponent(adapters));

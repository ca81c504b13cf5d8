import '@expo/metro-runtime';
import './src/preview.css';

import { registerRootComponent } from 'expo';

import { createPreviewRoot } from './src/preview-root';

void createPreviewRoot().then(registerRootComponent);

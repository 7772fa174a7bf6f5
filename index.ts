import { registerRootComponent } from 'expo';

import { createApp } from '@/app';
import { createNativeAdapters } from '@/native/native-adapters';

registerRootComponent(createApp(createNativeAdapters()));

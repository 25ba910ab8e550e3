import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/shell/AppRoot';
import { configureApi } from '@/services/api/httpClient';
import { phoneAdapters } from '@/services/device/phoneAdapters';
import { getDevApiUrl } from './apiUrl';
import { browserAdapters } from './browser/browserAdapters';
import { FakePushGateway } from './FakePushGateway';

const adapters = {
  ...phoneAdapters,
  pushGateway: new FakePushGateway(),
  ...(Platform.OS === 'web' ? browserAdapters : {}),
};

// The developer console and the end-to-end tests script alerts through this global.
Object.assign(globalThis, { pushGateway: adapters.pushGateway });

configureApi({ baseURL: getDevApiUrl() });
registerRootComponent(() => <AppRoot adapters={adapters} />);

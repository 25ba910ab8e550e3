import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import { configureApi } from '@/services/api/httpClient';
import { phoneAdapters } from '@/services/device/phoneAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

configureApi({ baseURL: apiUrl });
registerRootComponent(() => <AppRoot adapters={phoneAdapters} />);

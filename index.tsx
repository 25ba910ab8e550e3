import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import { configureApi } from '@/services/api/httpClient';
import { phoneAdapters } from '@/services/device/phoneAdapters';
import { defineBackgroundTask, phonePushGateway } from '@/services/device/pushGateway';
import { checkNotificationsInBackground } from '@/services/notifications/backgroundCheck';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const adapters = { ...phoneAdapters, pushGateway: phonePushGateway };

configureApi({ baseURL: apiUrl });
defineBackgroundTask(() => checkNotificationsInBackground(phonePushGateway));
registerRootComponent(() => <AppRoot adapters={adapters} />);

import { render, screen } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { buildAuthorizedSource } from '@/services/api/httpClient';
import { advanceTime } from './support/actions';

jest.mock('@/components/shell/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));
// Native modules that jest-expo does not provide, or whose calls these tests inspect.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_API_URL = 'https://pactbook.example.com';
  jest.requireActual('@/index');
});

it('registers a root component that renders the sign-in screen', async () => {
  const [, getRootComponent] = AppRegistry.registerComponent.mock.calls.find(
    ([name]) => name === 'main',
  );
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  await advanceTime(0);

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

it('addresses the server in EXPO_PUBLIC_API_URL', () => {
  expect(buildAuthorizedSource('/health').uri).toBe('https://pactbook.example.com/health');
});

it('defines a background task that succeeds without a session', async () => {
  const [, runTask] = TaskManager.defineTask.mock.calls[0];

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

export function useNotificationAlerts(): void {}

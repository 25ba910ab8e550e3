export type PushGateway = object;

export const phonePushGateway: PushGateway = {};

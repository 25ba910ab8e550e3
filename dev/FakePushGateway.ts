export class FakePushGateway {}

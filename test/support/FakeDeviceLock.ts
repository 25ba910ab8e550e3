export class FakeDeviceLock {}

export class FakeFileSharing {}

export class FakePhotoPicker {}

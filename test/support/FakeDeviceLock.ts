export class FakeDeviceLock {
  /** The `AuthenticationResult` of every prompt. */
  result = 'authenticated';
  promptCount = 0;

  async authenticate() {
    this.promptCount += 1;
    return this.result;
  }
}

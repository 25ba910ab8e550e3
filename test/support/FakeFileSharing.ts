export class FakeFileSharing {
  sharedFiles = [];
  isFailing = false;

  async shareTextFile(file) {
    if (this.isFailing) throw new Error('FakeFileSharing.isFailing is true');
    this.sharedFiles.push(file);
  }

  sharePdf(file) {
    return this.shareTextFile(file);
  }
}

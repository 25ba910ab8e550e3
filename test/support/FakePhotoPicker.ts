import { randomUUID } from 'node:crypto';

export class FakePhotoPicker {
  /** The paths of the photos that are on the phone. */
  storedPaths = [];
  isCameraDenied = false;
  openSettings = jest.fn();

  addPhoto() {
    const photoPath = `stage-photos/${randomUUID()}.jpg`;
    this.storedPaths.push(photoPath);
    return photoPath;
  }

  async takePhoto() {
    return this.isCameraDenied ? 'denied' : [this.addPhoto()];
  }

  async pickPhotos() {
    return [this.addPhoto()];
  }

  getUri(photoPath) {
    return `file:///documents/${photoPath}`;
  }

  /** The part is the path itself, so that a fake route sees which photo it received. */
  createUploadPart(photoPath) {
    return this.storedPaths.find((storedPath) => storedPath === photoPath);
  }

  deletePhotos(photoPaths) {
    this.storedPaths = this.storedPaths.filter((storedPath) => !photoPaths.includes(storedPath));
  }
}

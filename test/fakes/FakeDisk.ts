import {DiskFullError} from '../../app/services/files/DiskFullError';

/** The storage space that the fake files and the fake database share. */
export class FakeDisk {
  isFull = false;

  assertWritable(): void {
    if (this.isFull) {
      throw new DiskFullError();
    }
  }
}

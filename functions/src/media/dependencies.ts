import {readSetting} from '../core/config';
import type {BlobStore} from './blobStore';
import {createS3BlobStore} from './s3BlobStore';
import {findStoredUpload, type UploadFinder} from './store';

export interface MediaDependencies {
  blobStore: BlobStore;
  /** Resolves the URLs that the app's MediaStore returns. */
  findUpload: UploadFinder;
}

export const MEDIA_SECRETS = ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

export function createMediaDependencies(): MediaDependencies {
  return {
    blobStore: createS3BlobStore({
      bucketUrl: readSetting('S3_BUCKET_URL'),
      region: readSetting('S3_REGION'),
      accessKeyId: readSetting('S3_ACCESS_KEY_ID'),
      secretAccessKey: readSetting('S3_SECRET_ACCESS_KEY'),
    }),
    findUpload: findStoredUpload,
  };
}

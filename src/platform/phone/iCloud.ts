import type { Spec } from 'home-guide-native/src/NativeCloudIOS';
import type { Cloud, CloudProblem } from '../../core/capabilities/cloud';
import { ok, refuse, type Refusal } from '../../core/outcome';
import { fromBase64, toBase64 } from './base64';
import { errorCode, reasonOf } from './errorCode';

const problem = (error: unknown): Refusal<CloudProblem> =>
  refuse(reasonOf(error, ['noAccount', 'cloudFull', 'offline', 'noSpace']) ?? 'cloudFailed');

export function iCloud(container: Spec): Cloud {
  return {
    folder: null,
    isAvailable: () => container.isAvailable().then(() => ok(), problem),
    upload: (name, bytes) => container.upload(name, toBase64(bytes)).then(() => ok(), problem),
    listBackups: (folder) => container.listBackups(folder).then((names) => ok(names), problem),
    download: (name, maxBytes) =>
      container.download(name, maxBytes).then(
        (base64) => ok(fromBase64(base64)),
        (error) => refuse(reasonOf(error, ['missing', 'tooLarge']) ?? problem(error).reason),
      ),
    status: (folder) =>
      container
        .status(folder)
        .then((status) => ok(status === 'stored' ? 'stored' : 'uploading'), problem),
    remove: (name) =>
      container.remove(name).then(
        () => ok(),
        (error) => (errorCode(error) === 'missing' ? ok() : problem(error)),
      ),
  };
}

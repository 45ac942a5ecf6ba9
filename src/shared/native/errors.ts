import {PermissionDeniedError} from '../device';

/** Rethrows a native rejection, as a `PermissionDeniedError` if its code is `denied`. */
export function rethrowNativeError(error: Error & {code?: string}): never {
  throw error.code === 'denied'
    ? new PermissionDeniedError(error.message)
    : error;
}

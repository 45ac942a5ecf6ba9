import {z} from 'zod/v3';
import {createRecordSlice} from '../../../shared/lib/recordSlice';

export type Permission = 'usage' | 'overlay';

/** Whether each permission is granted. */
export type Permissions = Record<Permission, boolean>;

export const permissionsSlice = createRecordSlice<Permissions, 'permissions'>(
  'permissions',
  {
    usage: false,
    overlay: false,
  },
);

/** The notice is armed while both permissions are granted. Losing one posts it and disarms it. */
export const noticeSchema = z.object({isArmed: z.boolean()});

export type Notice = z.infer<typeof noticeSchema>;

export const noticeSlice = createRecordSlice<Notice, 'notice'>('notice', {
  isArmed: false,
});

export function selectHasAllPermissions(state: {
  permissions: Permissions;
}): boolean {
  return state.permissions.usage && state.permissions.overlay;
}

import type { Permission } from '@/types/permission';

export interface FakePermission {
  status: Permission;
  /** What the user will say when iOS asks. */
  answer: Permission;
  /** iOS asks only once. */
  ask(): Permission;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    answer: 'granted',
    ask() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    },
  };
  return permission;
}

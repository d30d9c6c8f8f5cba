import { PermissionStatus } from 'expo';
import type { Permission } from '@/services/ports/permission';

const BY_STATUS: Record<PermissionStatus, Permission> = {
    [PermissionStatus.GRANTED]: 'granted',
    [PermissionStatus.DENIED]: 'denied',
    [PermissionStatus.UNDETERMINED]: 'unasked',
};

export function permissionFrom(response: { status: PermissionStatus }): Permission {
    return BY_STATUS[response.status];
}

export * from './Permissions';
export type {PermissionState as PermissionStatus} from './Permissions';

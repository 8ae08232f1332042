export type PermissionName = 'camera' | 'microphone' | 'photos' | 'notifications' | 'location';

/** `undetermined`: the system may still prompt. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  /** Returns the status without prompting. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system allows it. Any refusal yields `denied`. */
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}

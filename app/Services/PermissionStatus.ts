/** 'unknown' means that the system prompt has not been shown yet. */
export type PermissionStatus = 'granted' | 'denied' | 'unknown';

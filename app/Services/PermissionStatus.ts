export const PERMISSION_STATUSES = ['granted', 'denied', 'unknown'] as const;

/** 'unknown' means that the system prompt has not been shown yet. */
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export const NOTICE_EDITS = [] as const;

export const SCHEDULE_EDITS = [] as const;

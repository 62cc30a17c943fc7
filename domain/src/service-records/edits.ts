export const SERVICE_RECORD_EDITS = [] as const;

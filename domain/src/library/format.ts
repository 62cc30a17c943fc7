const KILOBYTE = 1024;

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

/** "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationSec: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(durationSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** To the nearest minute, as 25m or 3h 05m. Under a minute, as 40s. */
export function formatDuration(durationSec: number): string {
  if (durationSec > 0 && durationSec < 60) return `${durationSec}s`;

  const minutes = Math.round(durationSec / 60);
  if (minutes < 60) return `${minutes}m`;
  return `${Math.floor(minutes / 60)}h ${twoDigits(minutes % 60)}m`;
}

/** To the second, for editing: 0:25, or 1:02:03. */
export function formatExactDuration(durationSec: number): string {
  const toTheMinute = `${Math.floor(durationSec / 3600)}:${twoDigits(Math.floor(durationSec / 60) % 60)}`;
  return durationSec % 60 === 0 ? toTheMinute : `${toTheMinute}:${twoDigits(durationSec % 60)}`;
}

/** As a timer shows it: 18:24, or 1:02:03 from an hour on. */
export function formatTimerDigits(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const rest = `${twoDigits(Math.floor(totalSec / 60) % 60)}:${twoDigits(totalSec % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(totalSec: number): DurationParts {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

export function joinDuration({hours, minutes, seconds}: DurationParts): number {
  return hours * 3600 + minutes * 60 + seconds;
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats whole seconds as mm:ss, or as h:mm:ss from one hour. */
export function formatCountdown(totalSec: number): string {
  const {hours, minutes, seconds} = splitDuration(totalSec);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Formats the length of a recording or clip as m:ss, rounded down. */
export function formatClipLength(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${padTwoDigits(Math.floor(totalSec) % 60)}`;
}

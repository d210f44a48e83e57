import { WRAPPER_DIRECTORY } from './layout';

export interface BaseEnvironmentOptions {
  rootDirectory: string;
  homeDirectory: string;
  /** The UDP port of the app's DNS forwarder on 127.0.0.1, or null when it is not running. */
  dnsPort: number | null;
  /** Minutes west of UTC, as `Date.prototype.getTimezoneOffset` returns. */
  timezoneOffsetMinutes: number;
}

/** Returns a POSIX `TZ` value such as `<+0530>-05:30`, because the archive has no zone files. */
function formatPosixTimezone(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  // The abbreviation counts east of UTC, and the POSIX offset counts west.
  return offsetMinutes > 0
    ? `<-${hours}${minutes}>+${hours}:${minutes}`
    : `<+${hours}${minutes}>-${hours}:${minutes}`;
}

/** Returns the variables that every process needs in order to run from the extracted archive. */
export function buildBaseEnvironment(options: BaseEnvironmentOptions): Record<string, string> {
  const { rootDirectory, homeDirectory, dnsPort, timezoneOffsetMinutes } = options;
  return {
    HOME: homeDirectory,
    LANG: 'C.UTF-8',
    LOCPATH: `${rootDirectory}/usr/lib/locale`,
    PATH: `${rootDirectory}/${WRAPPER_DIRECTORY}:${rootDirectory}/usr/bin`,
    ...(dnsPort !== null && { PEACRAB_DNS_PORT: String(dnsPort) }),
    SHELL: `${rootDirectory}/usr/bin/bash`,
    TERM: 'xterm-256color',
    TMPDIR: `${rootDirectory}/tmp`,
    TZ: formatPosixTimezone(timezoneOffsetMinutes),
    // Must match ACCOUNT_NAME in user_database.c.
    USER: 'peacrab',
  };
}

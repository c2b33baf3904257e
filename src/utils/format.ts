import dayjs, { extend } from "dayjs";
import "dayjs/locale/de";
import "dayjs/locale/es";
import "dayjs/locale/zh";
import localizedFormat from "dayjs/plugin/localizedFormat";
import relativeTime from "dayjs/plugin/relativeTime";
import prettyBytes from "pretty-bytes";
import type { Language } from "~/constants/languages";

extend(localizedFormat);
extend(relativeTime);

/** A time is an ISO date, or milliseconds since the epoch. */
type Time = string | number;

export interface Format {
  /** Gives text such as "5 minutes ago". */
  ago(time: Time, now: number): string;
  /** Gives text such as "Jan 7, 2027 6:45 PM". */
  dateTime(time: Time): string;
  /** Gives text such as "1.34 MB". */
  bytes(count: number): string;
}

export function createFormat(language: Language): Format {
  // Hermes asks the system for each number that it formats, which would slow every row of a list.
  const decimalSign = (0.5).toLocaleString(language).charAt(1);
  return {
    // `now` can lag behind a time that has only just passed.
    ago: (time, now) =>
      dayjs(time)
        .locale(language)
        .from(Math.max(now, dayjs(time).valueOf())),
    dateTime: (time) => dayjs(time).locale(language).format("lll"),
    bytes: (count) => prettyBytes(count).replace(".", decimalSign),
  };
}

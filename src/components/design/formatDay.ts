import type { DesignVersion } from '@patiowright/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** The non-breaking space keeps AM or PM on the line of its time. */
const TIME_PATTERN = 'h:mm\u00A0a';

/** Returns "Today", "Yesterday", "Jan 4", or for an earlier year "Dec 14, 2026". */
export function formatDay(isoTime: string): string {
  if (isToday(isoTime)) {
    return 'Today';
  }
  if (isYesterday(isoTime)) {
    return 'Yesterday';
  }
  return format(isoTime, isThisYear(isoTime) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDayAndTime(isoTime: string): string {
  return `${formatDay(isoTime)}, ${format(isoTime, TIME_PATTERN)}`;
}

export function formatTimeAndAuthor({ createdAt, authorName }: DesignVersion): string {
  return [formatDayAndTime(createdAt), authorName].filter(Boolean).join(' · ');
}

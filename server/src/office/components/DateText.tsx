import { formatDate } from '@patiowright/core';
import { useOfficePage } from '../pageContext';

export function DateText({ date }: { date: Date }) {
  const { timeZone } = useOfficePage();
  return <time dateTime={date.toISOString()}>{formatDate(date, timeZone)}</time>;
}

import type {PropsWithChildren, ReactNode} from 'react';
import {useEdgeToEdgeCalendar} from './Calendar';
import {Card} from './Card';

/** The ground for a calendar that stands on a page, and widens with it. */
export function CalendarCard({children}: PropsWithChildren): ReactNode {
  const sides = useEdgeToEdgeCalendar()
    ? '-mx-4 rounded-none border-x-0'
    : 'px-0';
  return <Card className={`gap-1 py-2 ${sides}`}>{children}</Card>;
}

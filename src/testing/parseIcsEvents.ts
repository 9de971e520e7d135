import ICAL from 'ical.js';

/** Reads `ics` with ical.js, which shares no code with the generator. Times are ISO strings. */
export function parseIcsEvents(ics: string) {
  const calendar = new ICAL.Component(ICAL.parse(ics));
  return calendar.getAllSubcomponents('vevent').map((event) => {
    const readText = (name: string) => event.getFirstPropertyValue(name)?.toString() ?? null;
    return {
      uid: readText('uid'),
      sequence: Number(readText('sequence')),
      stamp: readText('dtstamp'),
      start: readText('dtstart'),
      end: readText('dtend'),
      summary: readText('summary'),
      description: readText('description'),
      transparency: readText('transp'),
      alarmTriggers: event
        .getAllSubcomponents('valarm')
        .map((alarm) => alarm.getFirstPropertyValue('trigger')?.toString()),
    };
  });
}

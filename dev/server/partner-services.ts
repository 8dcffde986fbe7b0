import { Router } from 'express';

/** The paths are relative to `/dev`. */
export const CALENDAR_PATH = '/partners/calendar.ics';
export const DRIVE_PATH = '/partners/drive/';
export const DRIVE_FILE_NAME = 'launch-checklist.txt';

const CALENDAR = `BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:stand-up
SUMMARY:Daily stand-up
LOCATION:Meeting room 3
DTSTART;TZID=Asia/Seoul:20260105T100000
RRULE:FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR
END:VEVENT
END:VCALENDAR`;

function buildResource(href: string, properties: string): string {
  return `<response><href>${href}</href><propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat></response>`;
}

/** The calendar and the drive that the demo company's integrations scan. */
export function createPartnerServicesRouter(): Router {
  const resources = [
    buildResource(`/dev${DRIVE_PATH}`, '<resourcetype><collection/></resourcetype>'),
    buildResource(`/dev${DRIVE_PATH}${DRIVE_FILE_NAME}`, '<getetag>1</getetag>'),
  ];
  return Router()
    .get(CALENDAR_PATH, (_request, response) => response.type('ics').send(CALENDAR))
    .get(DRIVE_PATH + DRIVE_FILE_NAME, (_request, response) =>
      response.type('text').send('Press kit\nStore listing\n'),
    )
    .propfind(DRIVE_PATH, (_request, response) =>
      response
        .status(207)
        .type('xml')
        .send(`<multistatus xmlns="DAV:">${resources.join('')}</multistatus>`),
    );
}

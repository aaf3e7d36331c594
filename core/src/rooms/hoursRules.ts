import { type Weekday, WEEKDAYS } from '../time/calendar';
import { MINUTES_A_DAY } from './hours';

/** Minutes from the midnight that begins the rule's day, so 02:00 the next morning is 1,560. */
export interface MinuteSpan {
  open: number;
  close: number;
}

/** One rule of OpenStreetMap's notation, such as `Fr-Sa 17:00-02:00` or `Mo off`. */
export interface HoursRule {
  /** Null where it names none, which means every day. */
  days: Weekday[] | null;
  /** Empty for `off`, and for a rule with a fault. */
  spans: MinuteSpan[];
  fault: string | null;
  /** It follows a comma, so it adds to its days' hours where it would otherwise replace them. */
  adds: boolean;
  commented: boolean;
}

const DAY =
  '(?:su(?:n|nday)?|mo(?:n|nday)?|tu(?:e|es|esday)?|we(?:d|dnesday)?|th(?:u|ur|urs|ursday)?|fr(?:i|iday)?|sa(?:t|turday)?|ph|sh)(?![a-z])';
/** What stands in a rule for its comment, once the words are taken out. */
const COMMENT = '"';
const NEXT_RULE = new RegExp(`(?<=[\\d+"]|late|off|closed|open)[, ](?=${DAY})`);
const LEADING_DAYS = new RegExp(`^${DAY}(?:-${DAY})?(?:,${DAY}(?:-${DAY})?)*`);
const SPAN = /^(\d\d?):([0-5]\d)-(\d\d?):([0-5]\d)\+?$/;
const OPEN_END = /^\d\d?:\d\d(?:\+|-late|-close)$/;
const CLOSED_ON_A_DATE =
  /^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) \d\d? (?:off|closed)/;

/** The days of `Fr-Mo,We`. Holidays (`PH`, `SH`) are none, since weekly hours cannot hold them. */
function daysIn(list: string): Weekday[] {
  const indexOf = (name: string): number =>
    WEEKDAYS.findIndex((day) => day.startsWith(name.slice(0, 2)));
  return list.split(',').flatMap((range) => {
    const [first = -1, last = first] = range.split('-').map(indexOf);
    if (first < 0 || last < 0) return [];
    return [...WEEKDAYS, ...WEEKDAYS].slice(first, last < first ? last + 8 : last + 1);
  });
}

/** `16:00-23:00+` gives the hours that it promises, and nothing for the plus. */
function spanOf(text: string): MinuteSpan | null {
  const parts = SPAN.exec(text === '24/7' ? '00:00-24:00' : text);
  if (!parts) return null;
  const open = Number(parts[1]) * 60 + Number(parts[2]);
  const written = Number(parts[3]) * 60 + Number(parts[4]);
  const close = written > open ? written : written + MINUTES_A_DAY;
  const fits = open <= MINUTES_A_DAY && open < close && close - open <= MINUTES_A_DAY;
  return fits ? { open, close } : null;
}

function readTimes(times: string): Pick<HoursRule, 'spans' | 'fault'> {
  if (times === 'off' || times === 'closed') return { spans: [], fault: null };
  if (times === '') return { spans: [], fault: 'a day is named without its times' };

  const spans: MinuteSpan[] = [];
  for (const text of times.split(',')) {
    const span = spanOf(text);
    if (!span) {
      const why = OPEN_END.test(text) ? 'has no closing time' : 'is not a span like 17:00-02:00';
      return { spans: [], fault: `"${text}" ${why}` };
    }
    // `17:00-24:00,00:00-03:00` runs on past midnight. Those who mean the same day's small hours
    // write them first.
    const runsOn = span.open === 0 && spans.at(-1)?.close === MINUTES_A_DAY;
    spans.push(runsOn ? { open: MINUTES_A_DAY, close: MINUTES_A_DAY + span.close } : span);
  }
  return { spans, fault: null };
}

function readRule(text: string, adds: boolean): HoursRule[] {
  const bare = text.replaceAll(COMMENT, '').replace(/^[ ,]+|[ ,]+$/g, '');
  const dayList = LEADING_DAYS.exec(bare)?.[0];
  const days = dayList ? daysIn(dayList) : null;
  if (bare === '' || days?.length === 0 || CLOSED_ON_A_DATE.test(bare)) return [];

  const times = bare.slice(dayList?.length).replace(/^[ :-]+| ?\bopen$/g, '');
  return [{ days, ...readTimes(times), adds, commented: text.includes(COMMENT) }];
}

/** The rules that bear on an ordinary week, in the order written. */
export function readHoursRules(notation: string): HoursRule[] {
  return notation
    .toLowerCase()
    .replace(/["“][^"“”]*["”]/g, COMMENT)
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?/g, '-')
    .replace(/ ?, ?/g, ',')
    .replace(/\|\| ?"/g, ';')
    .split(';')
    .flatMap((group) => group.split(NEXT_RULE).flatMap((rule, at) => readRule(rule, at > 0)));
}

import { remembering, wordTable, wordsOf } from '../../words.js';
import { plainDigits } from './numbers.js';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 80;

const monthNamed = wordTable({
  1: 'jan, january, janv, janvier, ene, enero, janeiro, januari',
  2: 'feb, february, fév, févr, février, febrero, fevereiro, februari',
  3: 'mar, march, mars, marzo, março, maret',
  4: 'apr, april, avr, avril, abr, abril',
  5: 'may, mai, mayo, maio, mei',
  6: 'jun, june, juin, junio, junho, juni',
  7: 'jul, july, juil, juillet, julio, julho, juli',
  8: 'aug, august, août, ago, agosto, agu, agt, agustus',
  9: 'sep, sept, september, septembre, septiembre, set, setembro',
  10: 'oct, october, octobre, octubre, out, outubro, okt, oktober',
  11: 'nov, november, novembre, noviembre, novembro',
  12: 'dec, december, décembre, dic, diciembre, dez, dezembro, des, desember',
});

// Hours east of Greenwich, for the zone names that Android writes in dates.
const zoneNamed = wordTable({
  '-5': 'cot, pet, ect', '-3': 'brt', 1: 'wat, cet', 2: 'cat, cest, sast', 3: 'eat', 7: 'wib, ict', 8: 'wita', 9: 'wit',
});

const TIME = /(?:^|[t\s,])(\d\d?)[:h](\d\d)(?::(\d\d)([.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(?:z|utc|gmt)? ?(?:([-+])(\d\d?):?(\d\d)?(?!\d))?/;

/** The time of day, its `zone` if it gives one in figures, and the `rest` of the text. */
function readTime(text) {
  const match = TIME.exec(text);
  if (!match) {
    return {
      rest: text, clock: 0, zone: 0, precision: DAY,
    };
  }
  const {
    0: whole, 1: hours, 2: minutes, 3: seconds, 4: fraction = '', 5: half, 6: sign, 7: zoneHours, 8: zoneMinutes = 0,
  } = match;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const clock = hour * HOUR + minutes * MINUTE + Math.round(`${seconds ?? 0}${fraction.replace(',', '.')}` * SECOND);
  const isSound = hour < 24 && minutes < 60 && !(seconds > 60);
  return {
    rest: text.replace(whole, ' '),
    clock: isSound ? clock : NaN,
    zone: sign ? Number(`${sign}1`) * (zoneHours * HOUR + zoneMinutes * MINUTE) : null,
    precision: seconds ? SECOND : MINUTE,
  };
}

function midnightOf(yearText, month, day) {
  const year = yearText.length === 2 ? 2000 + Number(yearText) : Number(yearText);
  const time = Date.UTC(year, month - 1, day);
  const exists = year >= 1900 && year <= 2200 && month >= 1 && month <= 12
    && new Date(time).getUTCDate() === Number(day);
  return exists ? time : NaN;
}

/** Midnight of the day that text names, read day first and month first. */
function readDay(text) {
  const words = wordsOf(text.replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3').replace(/(\d)([a-z])/g, '$1 $2').replace(/([a-z])(\d)/g, '$1 $2'));
  const [first, second, third, ...more] = words.filter((word) => /^\d+$/.test(word));
  const month = words.map(monthNamed).filter(Boolean).pop();
  const sure = (time) => [time, time];
  if (!second || more.length > 0 || Boolean(month) === Boolean(third)) return sure(NaN);
  if (first.length === 4) return sure(midnightOf(first, month ?? second, third ?? second));
  if (month) return sure(midnightOf(second, month, first));
  return [midnightOf(third, second, first), midnightOf(third, first, second)];
}

/** A spreadsheet's day number, or seconds or milliseconds since 1970. */
function readCount(count) {
  if (count > 30000 && count < 80000) {
    const time = SPREADSHEET_DAY_ZERO + Math.round((count * DAY) / SECOND) * SECOND;
    return { time, precision: Number.isInteger(count) ? DAY : SECOND };
  }
  if (count > 1e9 && count < 5e9) return { time: Math.round(count * SECOND), precision: SECOND };
  return count > 1e12 && count < 5e12 ? { time: count, precision: 1 } : null;
}

/**
 * Makes the reader of what a date means, in milliseconds, if its day comes first and if its month does: NaN
 * where it cannot be. `precision` is the smallest unit that it spells out. Without a zone it is taken as UTC.
 * @returns {(written: string) => {dayFirst: number, monthFirst: number, precision: number}}
 */
export function datesReader() {
  // A file has many times on few days.
  const midnightsOf = remembering(readDay);
  const namedZoneIn = remembering((text) => (wordsOf(text).map(zoneNamed).find(Boolean) ?? 0) * HOUR);
  return (written) => {
    const text = plainDigits(written.slice(0, MAX_DATE_LENGTH)).toLowerCase();
    const counted = readCount(Number(text.replace(',', '.')));
    if (counted) return { dayFirst: counted.time, monthFirst: counted.time, precision: counted.precision };
    const {
      rest, clock, zone, precision,
    } = readTime(text);
    const sinceMidnight = clock - (zone ?? namedZoneIn(rest));
    const midnights = midnightsOf(rest);
    return { dayFirst: midnights[0] + sinceMidnight, monthFirst: midnights[1] + sinceMidnight, precision };
  };
}

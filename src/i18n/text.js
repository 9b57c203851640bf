import { I18n } from 'i18n-js';
import * as pluralForms from 'make-plural';
import moment from 'moment';
import { messageKey, MESSAGES } from '../plots/messages';
import { fill } from '../plots/template';
import { fromHectares, toHectares } from '../plots/units';
import * as languages from './locales';

export const LOCALES = { ...languages, en: { ...languages.en, messages: MESSAGES } };

const COORDINATE_DECIMALS = 6;
const PLACE = /^(-?[\d.]+), (-?[\d.]+)$/;
const UNIT_OF_SYMBOL = { ha: 'ha', 'm²': 'm2' };

const deviceLanguage = () => {
  const language = Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);
  return language in LOCALES ? language : 'en';
};

const createText = (language, areaUnit) => {
  const formats = [];
  const number = (value, maxDecimals = COORDINATE_DECIMALS) => {
    formats[maxDecimals] ??= new Intl.NumberFormat(language, { maximumFractionDigits: maxDecimals });
    return formats[maxDecimals].format(value);
  };
  const degreesFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: COORDINATE_DECIMALS, maximumFractionDigits: COORDINATE_DECIMALS,
  });
  const degrees = (value) => degreesFormat.format(value);

  const write = (value, unit) => `${typeof value === 'number' ? number(value) : value}${unit}`;
  const i18n = new I18n(LOCALES, { locale: language, enableFallback: true });
  i18n.pluralization.register(language, (_, count) => [pluralForms[language](count), 'other']);
  i18n.interpolate = (_, template, values) => fill(template, values, values.write ?? write);
  const t = (key, values) => i18n.t(key, values);

  // Rounded first, since the number on show decides the plural.
  const size = (value, unit) => t(`sizes.${unit}`, { count: Number(Number(value).toFixed(value < 0.1 ? 4 : 2)) });
  const area = (hectares) => size(fromHectares(hectares, areaUnit), areaUnit);

  // The rules word their areas in hectares, and the smallest in m², which go together.
  const writeInAreaUnit = (value, unit) => (unit && typeof value === 'number' && areaUnit !== 'ha'
    ? area(toHectares(value, UNIT_OF_SYMBOL[unit.trim()]))
    : write(value, unit));
  const place = ([lon, lat]) => t('formats.place', { latitude: degrees(lat), longitude: degrees(lon) });
  const inLanguage = (text) => text?.replace(PLACE, (match, lat, lon) => place([lon, lat]));
  const message = (finding) => t(`messages.${messageKey(finding)}`, {
    ...finding.params, place: inLanguage(finding.params?.place), write: writeInAreaUnit,
  });
  const failure = (error) => {
    if (error.name === 'FileProblem') return message(error);
    if (error.name === 'StorageError') return t(`storage.${error.code}`);
    return t('common.failed', { cause: error.message });
  };

  return {
    language,
    t,
    number,
    // For a field: with every digit, and no thousands mark.
    plainNumber: (value) => String(value).replace('.', number(0.5)[1]),
    degrees,
    place,
    size,
    area,
    date: (iso) => moment(iso).locale(language).format(t('formats.date')),
    dateTime: (iso) => moment(iso).locale(language).format(t('formats.dateTime')),
    message,
    failure,
  };
};

/** Short facts on one line, without those that are missing. */
export const joined = (...parts) => parts.filter(Boolean).join(' · ');

const texts = new Map();

/** Words, numbers and dates in a language (null: the device's), with areas in the given unit. */
export const textFor = (language, areaUnit = 'ha') => {
  const key = `${language} ${areaUnit}`;
  if (!texts.has(key)) texts.set(key, createText(language ?? deviceLanguage(), areaUnit));
  return texts.get(key);
};

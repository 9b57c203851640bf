import { I18n } from 'i18n-js';
import moment from 'moment';
import 'moment/locale/fr';
import { messageKey, MESSAGES } from '../plots/messages';
import { fromHectares } from '../plots/units';
import en from './locales/en';
import fr from './locales/fr';

export const LOCALES = { en: { ...en, messages: MESSAGES }, fr };

const COORDINATE_DECIMALS = 6;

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

  const i18n = new I18n(LOCALES, { locale: language, enableFallback: true });
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  // One pass, so that a placeholder inside a farmer's name stays text.
  i18n.interpolate = (_, template, values) => template.replace(/%\{(\w+)\}/g, (match, name) => (
    typeof values[name] === 'number' ? number(values[name]) : values[name]
  ));
  const t = (key, values) => i18n.t(key, values);

  const size = (value, unit) => `${number(value, value < 0.1 ? 4 : 2)} ${t(`unitSymbols.${unit}`)}`;
  const message = (finding) => t(`messages.${messageKey(finding)}`, finding.params);
  const failure = (error) => {
    if (error.name === 'FileProblem') return message(error);
    if (error.name === 'StorageError') return t(`storage.${error.code}`);
    return t('common.failed', { cause: error.message });
  };

  return {
    language,
    t,
    number,
    degrees: (value) => degreesFormat.format(value),
    size,
    area: (hectares) => size(fromHectares(hectares, areaUnit), areaUnit),
    date: (iso) => moment(iso).locale(language).format(t('formats.date')),
    dateTime: (iso) => moment(iso).locale(language).format(t('formats.dateTime')),
    message,
    failure,
  };
};

const texts = new Map();

/** Words, numbers and dates in a language (null: the device's), with areas in the given unit. */
export const textFor = (language, areaUnit = 'ha') => {
  const key = `${language} ${areaUnit}`;
  if (!texts.has(key)) texts.set(key, createText(language ?? deviceLanguage(), areaUnit));
  return texts.get(key);
};

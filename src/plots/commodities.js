import { meansNothing, wordTable, wordsOf } from './words.js';

export const COMMODITIES = ['cocoa', 'coffee', 'oil palm', 'soya', 'cattle', 'rubber', 'wood', 'other'];
export const COVERED_COMMODITIES = COMMODITIES.filter((commodity) => commodity !== 'other');

const LONGEST_NAME = 3;
const LONGEST_PHRASE = 12;

// Names that count wherever they stand in a phrase. Those of `other` only look like a covered commodity.
const namedInPhrase = wordTable({
  cocoa: `cocoa, cacao, cacaos, cacaoyer, cacaoyers, cacaoyère, cacaotal, cocoa bean,
    cocoa beans, cacau, cacaueiro, kakao`,
  coffee: `coffee, coffees, arabica, robusta, café, cafés, caféier, caféiers, caféière, conilon, cafeto, cafetal,
    cafeeiro, cafezal, kopi, arabika, coffea, coffee bean, coffee beans, green coffee`,
  'oil palm': `oil palm, oil palms, palm oil, palm fruit, palm fruits, palm kernel, palm kernels, palmier à huile,
    palmiers à huile, huile de palme, noix de palme, régime de palme, régimes de palme, palma de aceite,
    palma aceitera, palma africana, aceite de palma, palma de óleo, óleo de palma, dendê, dendezeiro, sawit,
    kelapa sawit, elaeis`,
  soya: 'soya, soy, soybean, soybeans, soya bean, soya beans, soja, kedelai, kedele, glycine max',
  cattle: `cattle, beef, cows, bovine, bovin, bovins, boeuf, bœuf, vacuno, bovino, bovinos, gado de corte, sapi,
    lembu`,
  rubber: 'rubber, hévéa, hévéas, caoutchouc, caucho, hule, borracha, seringueira, karet',
  wood: 'wood, timber, lumber, bois, madera, madeira',
  other: `cocoa yam, cocoa yams, robusta banana, banana robusta, gum arabica, goma arábica, beef tomato,
    beef tomatoes, wood apple, coeur de boeuf, cœur de bœuf, rubber vine`,
});

// Names that count only as the whole text: a coconut palm is no oil palm, and kayu manis is cinnamon.
const namedAlone = wordTable({
  cocoa: 'coklat, cokelat',
  'oil palm': 'palm, palmier, palme, palma',
  cattle: 'cow, bétail, ganado, gado, boi',
  rubber: 'latex',
  wood: 'kayu',
  other: 'other, others, autre, autres, otro, otra, otros, outro, outra, outros, lain, lainnya, lain-lain',
});

const DENIALS = new Set(
  'no not non without except ex former formerly sans pas sauf hors ancien ancienne sin sem nao bukan tanpa bekas'.split(' '),
);

/** The covered commodity that a phrase names, when it names one and no more. */
function soleCommodityIn(phrase) {
  const words = wordsOf(phrase);
  if (words.length > LONGEST_PHRASE || words.some((word) => DENIALS.has(word))) return undefined;
  const named = new Set();
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_NAME);
    while (end > start + 1 && !namedInPhrase(words.slice(start, end).join(''))) end -= 1;
    named.add(namedInPhrase(words.slice(start, end).join('')) ?? 'other');
    start = end;
  }
  named.delete('other');
  return named.size === 1 ? Array.from(named)[0] : undefined;
}

/**
 * The commodity that a trimmed word or phrase names. Any other text is kept beside 'other'.
 * @returns {{commodity: ?string, commodityOther: ?string}}
 */
export function readCommodity(text) {
  if (meansNothing(text)) return { commodity: null, commodityOther: null };
  const commodity = namedAlone(text) ?? soleCommodityIn(text);
  return commodity ? { commodity, commodityOther: null } : { commodity: 'other', commodityOther: text };
}

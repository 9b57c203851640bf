import { meansNothing, wordTable } from './words.js';

export const COMMODITIES = ['cocoa', 'coffee', 'oil palm', 'soya', 'cattle', 'rubber', 'wood', 'other'];

const commodityNamed = wordTable({
  cocoa: `cocoa, cocoa bean, cocoa beans, cacao, cacaoyer, cacaoyers, fève de cacao, fèves de cacao,
    cacao en grano, cacau, cacaueiro, kakao, biji kakao, coklat, cokelat, theobroma cacao`,
  coffee: `coffee, coffee bean, coffee beans, coffee cherry, green coffee, arabica, robusta, arabica coffee,
    robusta coffee, coffee arabica, coffee robusta, café, caféier, caféiers, café arabica, café robusta,
    café vert, café verde, café conilon, cafeto, cafeeiro, kopi, kopi arabika, kopi robusta, coffea,
    coffea arabica, coffea canephora`,
  'oil palm': `oil palm, oil palms, palm oil, palm, palmier à huile, palmiers à huile, palmier, huile de palme,
    palme, palma, palma de aceite, palma aceitera, palma africana, aceite de palma, palma de óleo,
    óleo de palma, dendê, dendezeiro, kelapa sawit, sawit, minyak sawit, elaeis guineensis`,
  soya: `soya, soy, soybean, soybeans, soya bean, soya beans, soja, graines de soja, frijol de soya, kedelai,
    kedele, kacang kedelai, glycine max`,
  cattle: `cattle, beef, beef cattle, cow, cows, bovine, bovin, bovins, bétail, boeuf, bœuf, élevage bovin,
    ganado, ganado bovino, ganado vacuno, vacuno, bovino, bovinos, gado, gado bovino, gado de corte, boi,
    sapi, ternak sapi, lembu`,
  rubber: `rubber, natural rubber, rubber tree, hévéa, hévéas, hevea brasiliensis, caoutchouc,
    caoutchouc naturel, latex, caucho, caucho natural, hule, borracha, borracha natural, seringueira, karet`,
  wood: 'wood, timber, lumber, bois, madera, madeira, kayu',
  other: 'other, others, autre, autres, otro, otra, otros, outro, outra, outros, lain, lainnya, lain-lain',
});

/**
 * The commodity that a trimmed word names. An unknown word is kept beside 'other'.
 * @returns {{commodity: ?string, commodityOther: ?string}}
 */
export function readCommodity(word) {
  if (meansNothing(word)) return { commodity: null, commodityOther: null };
  const commodity = commodityNamed(word);
  return commodity ? { commodity, commodityOther: null } : { commodity: 'other', commodityOther: word };
}

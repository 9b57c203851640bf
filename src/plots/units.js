import { wordTable } from './words.js';

export const UNITS = ['ha', 'acre', 'm2'];

const HECTARES_IN = { ha: 1, acre: 0.404686, m2: 0.0001 };

// Rounded so that 40,000 m² is 4 ha and not a hair over.
export const toHectares = (size, unit) => (
  unit === 'ha' ? size : Number((size * HECTARES_IN[unit]).toPrecision(14))
);

export const fromHectares = (hectares, unit) => hectares / HECTARES_IN[unit];

/** The size that is shown and summed: a boundary's computed area, else the declared size, else 0. */
export const hectaresOf = (farm) => (
  farm.computedAreaHa ?? (toHectares(farm.declaredSize, farm.sizeUnit) || 0)
);

/** To the square metre, but never down to nothing. */
export const roundHectares = (hectares) => (
  hectares < 0.01 ? Number(hectares.toPrecision(3)) : Math.round(hectares * 1e4) / 1e4
);

/** One of UNITS, 'foreign' for a land measure that we do not convert, or undefined. */
export const unitNamed = wordTable({
  ha: 'ha, has, hect, hectare, hectares, hectárea, hectáreas, hektar, hektare, hectar, hectars, hectares (ha)',
  acre: 'acre, acres, ac, acr, ekar',
  m2: `m2, sqm, sq m, sq meter, sq meters, sq metre, sq metres, square meter, square meters, square metre,
    square metres, mètre carré, mètres carrés, metro cuadrado, metros cuadrados, metro quadrado,
    metros quadrados, meter persegi, mt2, mts2, square meters (m2), square metres (m2)`,
  foreign: `km2, sqkm, square kilometres, square kilometers, ft2, sqft, square feet, are, ares, manzana,
    manzanas, mz, tarea, tareas, cuerda, cuerdas, cuadra, cuadras, fanegada, fanegadas, alqueire, alqueires,
    tarefa, tarefas, rai, rante, bigha, feddan, lima, poles, decimals, cents, guntha`,
});

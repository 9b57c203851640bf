const PLACEHOLDER = /%\{(\w+)\}(\s(?:ha\b|m²))?/g;

const plainly = (value, unit) => `${value}${unit}`;

/**
 * Puts `values` into a template's `%{name}` places, in one pass, so that a placeholder inside a farmer's
 * name stays text. `write(value, unit)` also gets the area unit that follows the place, with its space.
 */
export const fill = (template, values, write = plainly) => (
  template.replace(PLACEHOLDER, (match, name, unit = '') => write(values?.[name] ?? '', unit))
);

/** Enlarges every text of the page, as a phone's font setting does; icons keep their size. */
export const enlargeText = (page, scale = 1.5) => page.evaluate((factor) => {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules) {
    if (!style || style.getPropertyValue('--enlarged')) continue;
    style.setProperty('--enlarged', 'yes');
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * factor}px`);
    }
  }
}, scale);

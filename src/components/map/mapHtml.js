import page from '../../../build/mapPage';

// Anything that could end the attribute or add a rule to the policy is percent-encoded.
const asPolicySource = (url) => url.replace(/["&;,<>\s]/g, encodeURIComponent);

/** The map's whole page. It may run its own script and load our server's tiles, and nothing else. */
export const mapHtml = (tilesUrl) => {
  const policy = [
    "default-src 'none'",
    `script-src '${page.scriptHash}'`,
    "style-src 'unsafe-inline'",
    `img-src data: ${tilesUrl ? asPolicySource(tilesUrl) : ''}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${page.style}</style></head>
<body><div id="map" role="application"></div><script>${page.script}</script></body></html>`;
};

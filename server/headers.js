const CONTENT_POLICY = [
  "default-src 'self'",
  // The map's frame is a srcdoc page with inline script, and it inherits this policy.
  "script-src 'self' 'unsafe-inline'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export const setSafeHeaders = async (request, reply) => {
  reply.headers({
    'content-security-policy': CONTENT_POLICY,
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
  if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
};

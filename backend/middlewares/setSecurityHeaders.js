import helmet from 'helmet';

export const setSecurityHeaders = helmet({
  // Mail clients and the app load logos and imagery from other origins.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    useDefaults: false,
    // No form-action: browsers apply it to the redirect to the card checkout.
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

export function createSecurityHeaders(config: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web generates its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        // `https:` lets the app read emoticons from a member's Matrix homeserver, which can be any host.
        connectSrc: ["'self'", 'blob:', 'https:', config.PUBLIC_URL.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

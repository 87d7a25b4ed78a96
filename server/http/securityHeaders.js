import helmet from "helmet";

const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", "data:"],
      // Editors may link to pictures, videos and tour pages kept elsewhere, and preview an upload.
      imgSrc: ["'self'", "https:", "blob:", "data:"],
      mediaSrc: ["'self'", "https:", "blob:", "data:"],
      connectSrc: ["'self'", "https:", "blob:", "data:"],
      frameSrc: ["'self'", "https:"],
      frameAncestors: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
    },
  },
  // Video and tour hosts refuse to be framed by a page that will not say where it is.
  referrerPolicy: { policy: "strict-origin-when-cross-origin" },
  // The housebuilder's other hosts are not ours to bind to HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
});

/** Fastify's own plugin for helmet would work these headers out afresh for every request. */
export const addSecurityHeaders = (request, reply, done) =>
  setHeaders(request.raw, reply.raw, done);

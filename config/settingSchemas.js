// Schemas for the environment variables of the release build and the server. CommonJS, because app.config.js needs them.
const v = require('valibot');

// `v.email` rejects apostrophes and internationalised (xn--) domains, and `v.rfcEmail` accepts team@example.
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*(?<!')@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;
/** URL parsers disagree on the host of a URL that matches. */
const BACKSLASH_BEFORE_PATH_PATTERN = /^[^:]*:\/*[^/?#]*\\/;

/**
 * @param {string} message
 * @returns {v.GenericSchema<string>}
 */
function createEmailSchema(message) {
  return v.pipe(v.string(), v.regex(EMAIL_PATTERN, message));
}

/**
 * The output has no surrounding whitespace, tabs or line breaks, all of which `URL` ignores.
 * @param {RegExp} prefixPattern
 * @param {string} message Replaces every default message, which would quote the URL with its password.
 * @returns {v.GenericSchema<string>}
 */
function createUrlSchema(prefixPattern, message) {
  const schema = v.pipe(
    v.string(),
    v.trim(),
    v.regex(prefixPattern),
    v.transform((url) => url.replace(/[\t\n\r]/g, '')),
    v.url(),
    v.check((url) => !BACKSLASH_BEFORE_PATH_PATTERN.test(url)),
  );
  return v.message(schema, message);
}

module.exports = { createEmailSchema, createUrlSchema };

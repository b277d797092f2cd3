const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Native bindings cut text short at a NUL or at half a surrogate pair. */
export function storableText(text) {
  if (!NUL_OR_SURROGATE.test(text)) return text;
  return text
    .replace(SURROGATES, (found) => (found.length === 2 ? found : "\ufffd"))
    .replaceAll("\0", "");
}

export function codePointCount(text) {
  return text.replace(SURROGATES, "_").length;
}

export function fitsIn(text, codePoints) {
  if (text.length <= codePoints) return true;
  return text.length <= 2 * codePoints && codePointCount(text) <= codePoints;
}

export function isBlank(text) {
  return storableText(text).trim() === "";
}

export const encodeUtf8 = (text) => new TextEncoder().encode(text);
export const decodeUtf8 = (bytes) => new TextDecoder().decode(bytes);

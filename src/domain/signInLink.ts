const CODE_PATTERN = /sign-in\/?(?:[#?]|%23)code(?:=|%3D)([\w-]+)/i;

/**
 * Returns the code of an e-mailed link or of a `limni://sign-in` link, or null. Mail filters wrap
 * links in a redirect URL, so the percent-encoded form is accepted too.
 */
export function extractSignInCode(text: string): string | null {
  return CODE_PATTERN.exec(text)?.[1] ?? null;
}

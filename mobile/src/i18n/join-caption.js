/** Joins the parts of a subtitle, leaving out the empty ones. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}

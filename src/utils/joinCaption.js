/** Joins the truthy `parts` of a caption. */
export function joinCaption(parts) {
  return parts.filter(Boolean).join(' · ');
}

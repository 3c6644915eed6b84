// A title with one accented phrase.

import AppText from './AppText.js';

const ACCENT_TAG_PATTERN = /<\/?accent>/;

/**
 * `text` is a translation such as `Your <accent>leads</accent>`. Users' text goes in `accentText`,
 * which is never parsed: it fills the tag, or follows `text` when there is no tag.
 */
export default function Headline({ text, accentText }) {
  const [prefix, taggedText, suffix] = text.split(ACCENT_TAG_PATTERN);
  const accentedText = accentText ?? taggedText;

  return (
    <AppText role="heading" variant="title">
      {prefix}
      {accentedText ? (
        <AppText variant="title" color="accentText">
          {accentedText}
        </AppText>
      ) : null}
      {suffix}
    </AppText>
  );
}

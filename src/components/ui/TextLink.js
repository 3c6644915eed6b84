// A monospaced accent link with a full-size touch target.

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `isTrailing` keeps a label that is narrower than the touch target at the end of its row. */
export default function TextLink({ label, isTrailing = false, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      style={[styles.link, isTrailing && styles.trailing, style]}
      {...touchableProps}
    >
      <AppText variant="overline" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ sizes }) => ({
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  trailing: { alignItems: 'flex-end' },
});

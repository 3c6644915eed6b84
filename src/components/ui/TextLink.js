// A monospaced accent link with a full-size touch target.

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function TextLink({ label, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      <AppText variant="overline" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ sizes }) => ({
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

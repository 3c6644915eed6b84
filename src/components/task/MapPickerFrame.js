// A full-screen map picker that takes the place of a form. It edits the form's value directly, so
// leaving it by any way keeps the choice.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenBack } from '../../hooks/app/useScreenBack.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Screen from '../ui/Screen.js';
import TopBar from '../ui/TopBar.js';

/** `children` is the map, `rail` the buttons over it, and `controls` go above Done. */
export default function MapPickerFrame({
  title,
  hint,
  error,
  rail,
  controls,
  isComplete,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useScreenBack(onClose);

  const footer = (
    <>
      {controls}
      <Button label={t('actions.done')} isDisabled={!isComplete} onPress={onClose} />
    </>
  );

  return (
    <Screen hasGutter={false} header={<TopBar title={title} onBack={onClose} />} footer={footer}>
      {children}
      <Banner
        tone={error ? 'danger' : 'neutral'}
        icon={error ? 'alert-circle-outline' : 'hand-left-outline'}
        message={error ?? hint}
        style={styles.hint}
      />
      <View style={styles.rail}>{rail}</View>
    </Screen>
  );
}

const createStyles = ({ colors, shadows, spacing }) => ({
  hint: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.mapGutter,
    left: spacing.mapGutter,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  rail: { position: 'absolute', right: spacing.mapGutter, bottom: spacing.xxl, gap: spacing.sm },
});

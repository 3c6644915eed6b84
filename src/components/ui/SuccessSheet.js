// Confirms a completed action with an accent check and a success haptic.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { applyOpacity } from '../../theme/colorMath.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Sheet from './Sheet.js';

function SuccessHeader({ title, titleRef, message }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.check}>
        <Icon name="checkmark" size={34} color="onAccent" />
      </View>
      <AppText ref={titleRef} accessible role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export default function SuccessSheet({ isOpen, title, message, onClose, children }) {
  const { t } = useTranslation('common');
  const { haptics } = useDevice();

  useEffect(() => {
    if (isOpen) {
      haptics.playSuccess();
    }
  }, [haptics, isOpen]);

  const footer = <Button label={t('actions.done')} onPress={() => onClose()} />;

  return (
    <Sheet
      isOpen={isOpen}
      Header={SuccessHeader}
      title={title}
      message={message}
      onClose={onClose}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  header: { gap: 6, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  check: {
    width: 68,
    height: 68,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 10px ${applyOpacity(colors.accent, 0.18)}`,
  },
});

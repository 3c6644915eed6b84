// An illustration, a title, one sentence and one action. `isCompact` fits it inside a section.

import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Illustration from './Illustration.js';

const COMPACT_ILLUSTRATION_SIZE = 72;

export default function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const liveRegionProps = useLiveRegion(isCompact ? null : title);
  const buttonProps = { label: actionLabel, icon: actionIcon, onPress: () => onAction() };

  if (isCompact) {
    return (
      <View style={styles.compact}>
        {isLargeText ? null : <Illustration name={illustration} size={COMPACT_ILLUSTRATION_SIZE} />}
        <View style={styles.compactText}>
          <AppText variant="rowTitle">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
          {actionLabel ? (
            <Button {...buttonProps} variant="outline" size="small" style={styles.compactAction} />
          ) : null}
        </View>
      </View>
    );
  }

  return (
    <View {...liveRegionProps} style={styles.full}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {actionLabel ? <Button {...buttonProps} style={styles.action} /> : null}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  full: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 300, gap: 6 },
  action: { minWidth: 168 },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactText: { flex: 1, gap: 2 },
  compactAction: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

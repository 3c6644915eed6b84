// A lead's number and source. One tap copies the number.

import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../domain/phone.js';
import { useCopyText } from '../../hooks/app/useCopyText.js';
import { useSourceTaskTitle } from '../../hooks/lead/useSourceTaskTitle.js';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import { joinCaption } from '../../utils/joinCaption.js';
import AppText from '../ui/AppText.js';
import ErrorText from '../ui/ErrorText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

export default function LeadPhoneLine({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const text = joinCaption([formatPhone(lead.phone), useSourceTaskTitle(lead)]);
  const { isCopied, error, run } = useCopyText(lead.phone);
  const label = t(isCopied ? 'detail.phoneCopied' : 'detail.copyPhone');
  const liveRegionProps = useLiveRegion(isCopied ? label : null);

  return (
    <>
      <Touchable
        {...liveRegionProps}
        aria-label={`${label}, ${text}`}
        style={styles.line}
        onPress={() => run()}
      >
        <Icon
          name={isCopied ? 'checkmark' : 'copy-outline'}
          size={16}
          color={isCopied ? 'success' : 'accentText'}
        />
        <AppText color="textSecondary" numberOfLines={isLargeText ? 3 : 1} style={styles.text}>
          {text}
        </AppText>
        {isCopied ? (
          <AppText variant="caption" weight="medium" color="success" style={styles.copiedLabel}>
            {t('queue:copied')}
          </AppText>
        ) : null}
      </Touchable>
      <ErrorText message={getErrorMessage(t, error)} />
    </>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  copiedLabel: { flexShrink: 0 },
});

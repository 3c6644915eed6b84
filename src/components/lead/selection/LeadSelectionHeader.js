// The lead list's heading while a `useLeadSelection` result is active.

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAndroidBack } from '../../../hooks/app/useAndroidBack.js';
import ScreenHeader from '../../ui/ScreenHeader.js';
import TextLink from '../../ui/TextLink.js';

export default function LeadSelectionHeader({ selection, listedCount, ...headerProps }) {
  const { t } = useTranslation('leadReview');
  useAndroidBack(useIsFocused() ? selection.stop : null);
  const linkProps = selection.isAllSelected
    ? { label: t('selection.clear'), onPress: selection.selectNone }
    : { label: t('selection.selectAll', { count: listedCount }), onPress: selection.selectAll };

  return (
    <ScreenHeader
      title={t('selection.title', { count: selection.leads.length })}
      trailing={<TextLink {...linkProps} isTrailing />}
      {...headerProps}
    />
  );
}

// A brochure in a list. It opens the viewer.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KILOBYTE, MEGABYTE } from '../../../domain/brochure/brochure.js';
import { useIsBrochureDownloaded } from '../../hooks/brochure/useBrochures.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

function formatSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

export default function BrochureRow({ brochure, action }) {
  const { t } = useTranslation('brochure');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isDownloaded = useIsBrochureDownloaded(brochure.id);

  const caption = (
    <>
      {`${formatSize(brochure.sizeBytes)} · `}
      <AppText variant="caption" color={isDownloaded ? 'success' : 'textSecondary'}>
        {isDownloaded
          ? t('availableOffline')
          : t('added', { date: formatDate(brochure.createdAt) })}
      </AppText>
    </>
  );
  const downloadIcon = isDownloaded ? (
    <Icon name="checkmark-circle" color="success" />
  ) : (
    <Icon name="cloud-download-outline" color="textSecondary" />
  );

  return (
    <Row
      leading={<IconCircle icon="document-text-outline" tone="accent" />}
      title={brochure.title}
      caption={caption}
      trailing={action ? null : downloadIcon}
      action={action}
      onPress={() => navigation.navigate('PdfViewer', { attachmentId: brochure.id })}
    />
  );
}

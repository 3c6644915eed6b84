// What a check-in marker opens: the photo of one check-in, or the list of several.

import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import LateUploadNote from '../app/LateUploadNote.js';
import CheckInPhotoSheet from '../checkIn/CheckInPhotoSheet.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import Sheet from '../ui/Sheet.js';
import CheckInThumbnail from './CheckInThumbnail.js';

/** `onChange` receives the check-ins to show next: the chosen one, or none. */
export default function CheckInSheets({ checkIns, onChange }) {
  const { t } = useTranslation('map');
  const { sizes } = useTheme();
  const { formatTime } = useFormatters();
  const getName = useMemberNames();
  const close = () => onChange([]);

  if (checkIns.length === 1) return <CheckInPhotoSheet checkIn={checkIns[0]} onClose={close} />;
  return (
    <Sheet
      isOpen={checkIns.length > 1}
      title={t('checkIns.count', { count: checkIns.length })}
      onClose={close}
    >
      {checkIns.map((checkIn, index) => (
        <Row
          key={checkIn.id}
          leading={<CheckInThumbnail checkIn={checkIn} size={sizes.circle} />}
          title={getName(checkIn.userId, checkIn.userName)}
          caption={checkIn.taskTitle}
          footnote={<LateUploadNote record={checkIn} />}
          trailing={<AppText variant="caption">{formatTime(checkIn.createdAt)}</AppText>}
          hasDivider={index < checkIns.length - 1}
          onPress={() => onChange([checkIn])}
        />
      ))}
    </Sheet>
  );
}

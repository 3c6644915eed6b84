// The native date and time picker in the project's time zone. It is open while mounted.

import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';

export default function ProjectDateTimePicker(pickerProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice().pickers;
  const { project } = useSession();
  const { colors, isDark } = useTheme();

  return (
    <DateTimePicker
      utcOffsetMinutes={project.utcOffsetMinutes}
      languageCode={i18n.language}
      colors={colors}
      isDark={isDark}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      {...pickerProps}
    />
  );
}

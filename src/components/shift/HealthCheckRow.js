// One line of Tracking health. A failing check has the button that fixes it, if any.

import { useTranslation } from 'react-i18next';

import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import { getCheckTone, isCheckFailing } from './healthTones.js';

const ICON_NAMES = {
  permission: 'location-outline',
  precision: 'locate-outline',
  notification: 'notifications-outline',
  battery: 'battery-half-outline',
  alarms: 'alarm-outline',
  fix: 'navigate-outline',
  upload: 'cloud-upload-outline',
};

/** `values` are interpolated into the description of the check's state. */
export default function HealthCheckRow({ check, values, actionLabel, onAction }) {
  const { t } = useTranslation('shift');
  const tone = getCheckTone(check);
  const title = t(`health.${check.id}.title`);
  const button = (
    <Button
      variant="outline"
      size="small"
      label={actionLabel}
      aria-label={`${title}: ${actionLabel}`}
      onPress={onAction}
    />
  );

  return (
    <Row
      accessible
      leading={<IconCircle icon={ICON_NAMES[check.id]} tone={tone} />}
      title={title}
      trailing={tone === 'success' ? <Icon name="checkmark-circle" color="success" /> : null}
      action={isCheckFailing(check) && onAction ? button : null}
    >
      <AppText variant="caption">{t(`health.${check.id}.${check.state}`, values)}</AppText>
    </Row>
  );
}

// The settings of this phone, and the app's version.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';
import { usePreference } from '../../hooks/app/usePreference.js';
import OptionSheet from '../ui/OptionSheet.js';
import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';

const LANGUAGES = ['system', 'en', 'zh'];
const APPEARANCES = ['system', 'light', 'dark'];

/** `name` is both the key of the preference and the prefix of its translations. */
function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation('profile');
  const [selectedValue, setSelectedValue] = usePreference(name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingRow
        icon={icon}
        title={t(`${name}.title`)}
        value={t(`${name}.${selectedValue}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t(`${name}.title`)}
        options={values.map((value) => ({ value, label: t(`${name}.${value}`) }))}
        value={selectedValue}
        onChange={setSelectedValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default function AppSettings() {
  const { t } = useTranslation('profile');
  const { appVersion } = useDevice().system;

  return (
    <SettingGroup title={t('groups.app')}>
      <PreferenceRow name="language" icon="language-outline" values={LANGUAGES} />
      <PreferenceRow name="appearance" icon="contrast-outline" values={APPEARANCES} />
      <SettingRow icon="information-circle-outline" title={t('version')} value={appVersion} />
    </SettingGroup>
  );
}

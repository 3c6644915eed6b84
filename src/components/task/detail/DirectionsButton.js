// Opens directions to a task in a maps app, and asks which one where the region has several.
// It follows the task's map in their own View, and floats over the map's corner.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { listMapsApps } from '../../../../domain/map/directions.js';
import { getTaskCenter } from '../../../../domain/task/task.js';
import { useDevice } from '../../../context/DeviceContext.js';
import { useSession } from '../../../context/SessionContext.js';
import Chip from '../../ui/Chip.js';
import ErrorText from '../../ui/ErrorText.js';
import MenuSheet from '../../ui/MenuSheet.js';

export default function DirectionsButton({ task }) {
  const { t } = useTranslation('weekPlan');
  const { linking } = useDevice();
  const { mapDatum } = useSession().project;
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const apps = listMapsApps(mapDatum);

  function openDirections(app) {
    setHasFailed(false);
    linking
      .openDirections({ app, point: getTaskCenter(task), title: task.title, mapDatum })
      .catch(() => setHasFailed(true));
  }

  return (
    <>
      <Chip
        style={styles.button}
        icon="navigate-outline"
        label={t('directions.action')}
        onPress={() => (apps.length > 1 ? setIsOpen(true) : openDirections(apps[0]))}
      />
      <ErrorText message={hasFailed && t('directions.failed')} style={styles.error} />
      <MenuSheet
        isOpen={isOpen}
        title={t('directions.action')}
        message={task.title}
        items={apps.map((app) => ({
          label: t(`directions.apps.${app === 'system' && Platform.OS === 'ios' ? 'apple' : app}`),
          icon: 'map-outline',
          onPress: () => openDirections(app),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 6, right: 10 },
  error: { marginTop: 8 },
});

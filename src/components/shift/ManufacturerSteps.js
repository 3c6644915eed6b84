// How to keep each manufacturer's battery saver from stopping a shift. This phone's is first.

import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MANUFACTURER_GROUPS, getManufacturerGroup } from '../../../domain/shift/trackingHealth.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from '../../hooks/app/useAction.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import ChipRow from '../ui/ChipRow.js';
import ErrorText from '../ui/ErrorText.js';
import IconCircle from '../ui/IconCircle.js';
import SectionHeader from '../ui/SectionHeader.js';

const STEP_KEYS = ['first', 'second', 'third'];
const STEP_CIRCLE_SIZE = 26;

export default function ManufacturerSteps() {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { linking, system } = useDevice();
  const ownGroup = getManufacturerGroup(system.manufacturer);
  const [selectedGroup, setSelectedGroup] = useState(ownGroup);
  const openSettings = useAction(() => linking.openAppSettings());

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title={t('manufacturers.title')} />
        <AppText color="textSecondary">{t('manufacturers.message')}</AppText>
      </View>
      <ChipRow>
        {uniq([ownGroup, ...MANUFACTURER_GROUPS]).map((group) => (
          <Chip
            key={group}
            label={t(`manufacturers.${group}.name`)}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipRow>
      <Card style={styles.card}>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} style={styles.step}>
            <IconCircle text={String(index + 1)} tone="accent" size={STEP_CIRCLE_SIZE} />
            <AppText style={styles.stepText}>
              {t(`manufacturers.${selectedGroup}.${stepKey}`)}
            </AppText>
          </View>
        ))}
        <ErrorText message={getErrorMessage(t, openSettings.error)} />
        <Button
          variant="outline"
          icon="settings-outline"
          label={t('manufacturers.openSettings')}
          onPress={openSettings.run}
        />
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing.sm },
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1, marginTop: 2 },
});

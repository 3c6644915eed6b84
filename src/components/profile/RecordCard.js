// One kind of record: what it holds, who sees it and how long it is kept.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTE_RETENTION_DAYS } from '../../../domain/shift/retention.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import IconCircle from '../ui/IconCircle.js';

const FACT_NAMES = ['visibleTo', 'keptFor'];

export default function RecordCard({ name, icon, tone }) {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} />
        <AppText role="heading" variant="section" style={styles.title}>
          {t(`privacy.${name}.title`)}
        </AppText>
      </View>
      <AppText>{t(`privacy.${name}.description`)}</AppText>
      {FACT_NAMES.map((factName) => (
        <View key={factName} style={styles.fact}>
          <AppText variant="overline">{t(`privacy.${factName}`)}</AppText>
          <AppText variant="label">
            {t(`privacy.${name}.${factName}`, { days: ROUTE_RETENTION_DAYS })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  fact: { gap: 2, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});

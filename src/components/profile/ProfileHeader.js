import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isLongName } from '../../utils/longName.js';
import { formatPhone } from '../../../domain/phone.js';
import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Badge from '../ui/Badge.js';

export default function ProfileHeader() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { displayName, phone, role } = useSession().profile;

  return (
    <View style={styles.header}>
      <Avatar name={displayName} tone="accent" size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant={isLongName(displayName) ? 'section' : 'title'}>
          {displayName}
        </AppText>
        <View style={styles.details}>
          <Badge tone="accent" label={t(`roles.${role}`)} />
          <AppText variant="caption">{formatPhone(phone)}</AppText>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

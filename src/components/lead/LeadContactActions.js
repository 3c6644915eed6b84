import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from '../../hooks/app/useAction.js';
import { useCallLead } from '../../hooks/reminder/useCallLead.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ErrorText from '../ui/ErrorText.js';
import Icon from '../ui/Icon.js';

const MAX_FONT_SCALE = 1.2;

function ActionTile({ icon, label, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} />
      <AppText
        variant="caption"
        weight="medium"
        color="textPrimary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Card>
  );
}

export default function LeadContactActions({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { linking } = useDevice();
  const callLead = useCallLead();
  const messaging = useAction(() => linking.openMessages(lead.phone));

  return (
    <>
      <View style={styles.row}>
        <ActionTile
          icon="call-outline"
          label={t('common:actions.call')}
          onPress={() => callLead(lead)}
        />
        <ActionTile
          icon="chatbubble-outline"
          label={t('detail.message')}
          onPress={() => messaging.run()}
        />
        <ActionTile
          icon="document-text-outline"
          label={t('detail.brochures')}
          onPress={() => navigation.navigate('Brochures')}
        />
      </View>
      <ErrorText message={messaging.error && t('detail.messagesUnavailable')} />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 11,
  },
});

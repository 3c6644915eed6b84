// The current invite code and its expiry. It opens the Invite screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatInviteCode } from '../../../domain/team/invite.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useInvite } from '../../hooks/team/useInvite.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import Badge from '../ui/Badge.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

export default function InviteRow() {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { team, isExpired } = useInvite();

  function getCaption() {
    if (!team || isExpired) return null;
    const expiry = preventLineBreaks(
      t('invite.validUntil', { date: formatDate(team.inviteExpiresAt) }),
    );
    return `${formatInviteCode(team.inviteCode)} · ${expiry}`;
  }

  return (
    <Row
      leading={<IconCircle icon="qr-code-outline" tone="accent" />}
      title={t('invite.action')}
      caption={getCaption()}
      trailing={
        isExpired ? (
          <Badge tone="warning" label={t('invite.expired')} />
        ) : (
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        )
      }
      onPress={() => navigation.navigate('Invite')}
    />
  );
}

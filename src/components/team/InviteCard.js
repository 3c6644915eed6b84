// The invite as it is shown and shared. It is light in both appearances.

import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildInviteLink, formatInviteCode } from '../../../domain/team/invite.js';
import { useSession } from '../../context/SessionContext.js';
import { ThemeProvider, useTheme } from '../../context/ThemeContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LogoMark from '../brand/LogoMark.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';

const QR_WINDOW_HEIGHT_RATIO = 0.26;
const MAX_QR_SIZE = 220;

export default function InviteCard({ ref, team }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { project } = useSession();
  const { height } = useWindowDimensions();
  const { formatDate, formatTime } = useFormatters();
  // A shared image is read on a later day, so the date is never relative.
  const date = `${formatDate(team.inviteExpiresAt)} ${formatTime(team.inviteExpiresAt)}`;

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <ThemeProvider appearance="light">
        <View style={styles.header}>
          <View style={styles.names}>
            <AppText variant="overline">{project.name}</AppText>
            <AppText variant="section">{team.name}</AppText>
          </View>
          <LogoMark size={36} />
        </View>
        <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
          <QRCode
            value={buildInviteLink(team.inviteCode)}
            size={Math.min(MAX_QR_SIZE, Math.round(height * QR_WINDOW_HEIGHT_RATIO))}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
        <AppText variant="caption" align="center">
          {t('invite.scanInstruction')}
        </AppText>
        <AppText
          selectable
          adjustsFontSizeToFit
          allowFontScaling={false}
          numberOfLines={1}
          variant="largeTitle"
          align="center"
          style={styles.code}
        >
          {formatInviteCode(team.inviteCode)}
        </AppText>
        <Badge tone="success" label={t('invite.validUntil', { date })} />
      </ThemeProvider>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    alignItems: 'center',
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.hero,
    backgroundColor: colors.qrBackground,
  },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  qrCode: { marginVertical: spacing.xl },
  code: { marginBottom: spacing.sm, letterSpacing: 2 },
});

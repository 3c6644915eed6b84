// The first step of Join team: scan, paste or type the invite.

import { useTranslation } from 'react-i18next';

import { useIsKeyboardVisible } from '../../hooks/ui/useKeyboard.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ServerActionButton from '../app/ServerActionButton.js';
import Banner from '../ui/Banner.js';
import FormTextField from '../ui/FormTextField.js';
import Screen from '../ui/Screen.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import TextLink from '../ui/TextLink.js';
import InviteScanner from './InviteScanner.js';
import RemovalNotice from './RemovalNotice.js';
import TeamlessBar from './TeamlessBar.js';

export default function InviteEntryStep({ control, lookup, onScan, onPaste }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isInviteInvalid = lookup.error?.reason === 'team:inviteInvalid';

  const footer = (
    <>
      {isInviteInvalid ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('errors.inviteInvalid')}
          message={t('join.askForNewInvite')}
        />
      ) : null}
      <ServerActionButton
        action={lookup}
        label={t('join.findTeam')}
        isErrorShown={!isInviteInvalid}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      hasBanner
      header={<TeamlessBar />}
      footer={footer}
      contentStyle={styles.content}
    >
      {/* A small phone has room for only the field above the keyboard. */}
      {isKeyboardVisible ? null : (
        <>
          <RemovalNotice />
          <ScreenHeader
            headline={t('join.headline')}
            subtitle={t('join.subtitle')}
            style={styles.header}
          />
          <InviteScanner onScan={onScan} />
        </>
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('join.code')}
        placeholder={t('join.codePlaceholder')}
        trailing={<TextLink label={t('join.paste')} onPress={onPaste} isTrailing />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => lookup.run()}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.lg, paddingBottom: spacing.md },
  header: { marginBottom: 0 },
});

// Home's section of the project's newest brochures. Without any, only those who add them see it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canAddBrochure } from '../../../domain/brochure/brochure.js';
import { useSession } from '../../context/SessionContext.js';
import { useBrochures } from '../../hooks/brochure/useBrochures.js';
import SectionHeader from '../ui/SectionHeader.js';
import BrochureRow from './BrochureRow.js';
import NoBrochures from './NoBrochures.js';

const MAX_ROW_COUNT = 3;

export default function BrochuresSection() {
  const { t } = useTranslation('brochure');
  const navigation = useNavigation();
  const { profile } = useSession();
  const { brochures, ...status } = useBrochures();
  const seeAllLabel =
    brochures.length > MAX_ROW_COUNT ? t('seeAll', { total: brochures.length }) : null;
  if (brochures.length === 0 && status.error === null && !canAddBrochure(profile)) return null;

  return (
    <View>
      <SectionHeader
        title={t('title')}
        actionLabel={canAddBrochure(profile) ? t('manage') : seeAllLabel}
        onAction={() => navigation.navigate('Brochures')}
      />
      {brochures.slice(0, MAX_ROW_COUNT).map((brochure) => (
        <BrochureRow key={brochure.id} brochure={brochure} />
      ))}
      {brochures.length === 0 ? <NoBrochures isCompact status={status} /> : null}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { getLineType } from '../../../domain/phone-number';
import type { CallerDirectory, Trust } from '../../../domain/phonebook/caller-directory';
import { HeaderCard } from '../../components/HeaderCard';
import type { IconName } from '../../components/Icon';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { NoticeCard } from '../../components/NoticeCard';
import type { Tone } from '../../constants/theme';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';

const APPEARANCE_BY_TRUST: Record<Trust, { icon: IconName; tone: Tone }> = {
  trusted: { icon: 'verified-user', tone: 'success' },
  unknown: { icon: 'help-outline', tone: 'neutral' },
  spam: { icon: 'report', tone: 'error' },
};

/** Who is behind a number, how far they can be trusted, and why. */
export function CallerHeader({
  number,
  directory,
}: {
  number: string;
  directory: CallerDirectory;
}) {
  const { t } = useTranslation();
  const formattedNumber = useFormat().formatPhoneNumber(number);
  const lineType = getLineType(number, useRegion());
  const { name, numberType } = directory.identifyCaller(number);
  const { trust, reason } = directory.rateTrust(number);
  const { icon, tone } = APPEARANCE_BY_TRUST[trust];
  const numberDetails = numberType
    ? t(`phonebook.numberTypes.${numberType}`)
    : joinDetails(lineType && t(`caller.lineTypes.${lineType}`), number && t('caller.notSaved'));

  return (
    <>
      <HeaderCard
        leading={<InitialsAvatar name={name} size={56} />}
        title={name ?? formattedNumber}
        subtitle={joinDetails(name && formattedNumber, numberDetails)}
      />
      <NoticeCard
        icon={icon}
        tone={tone}
        title={t(`caller.trust.${trust}`)}
        message={t(`caller.trustReasons.${reason}`)}
      />
    </>
  );
}

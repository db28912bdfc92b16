import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { toIsoDate } from '../../domain/dates';
import type { Profile } from '../../domain/profiles';
import { useToday } from '../../hooks/useToday';
import { useLayout } from '../../theme';
import { ProfileAvatar } from '../shared/ProfileAvatar';
import { ProfileMenu } from './ProfileMenu';

interface ProfileCardProps {
  profile: Profile;
  onOpen: () => void;
}

export function ProfileCard({ profile, onOpen }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { isNarrow } = useLayout();
  const openedAt = new Date(profile.lastOpenedAt);
  const subtitle =
    toIsoDate(openedAt) === useToday()
      ? t('profiles.picker.openedToday', { time: formatTime(openedAt) })
      : t('profiles.picker.openedOn', { date: formatDate(toIsoDate(openedAt), 'long') });

  return (
    <ListGroup>
      <ListRow
        title={profile.name}
        subtitle={subtitle}
        leading={<ProfileAvatar profile={profile} size={isNarrow ? 40 : 52} />}
        onPress={onOpen}
        action={<ProfileMenu profile={profile} onOpen={onOpen} />}
        style={styles.row}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 84 },
});

import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import type { Profile } from '../../domain/profiles';
import { useProfiles } from '../../hooks/session/useProfiles';

/** Profiles take the avatar colours in the order of their creation. */
export function ProfileAvatar({
  profile,
  size,
}: {
  profile: Profile;
  size?: number;
}): ReactElement {
  const olderProfiles = useProfiles().filter(({ createdAt }) => createdAt < profile.createdAt);
  return <Avatar name={profile.name} size={size} colorIndex={olderProfiles.length} />;
}

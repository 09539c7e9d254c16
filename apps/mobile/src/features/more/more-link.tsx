import { router } from 'expo-router';

import { Icon, type Glyph } from '../../ui/icon';
import { LinkRow } from '../../ui/row';

export function MoreLink({
  title,
  icon,
  href,
  trailing,
}: {
  title: string;
  icon: Glyph;
  href: string;
  trailing?: string;
}) {
  return (
    <LinkRow
      title={title}
      leading={<Icon glyph={icon} color="textSecondary" />}
      trailing={trailing}
      onPress={() => router.push(href)}
    />
  );
}

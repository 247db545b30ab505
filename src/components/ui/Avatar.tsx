import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/styles/theme';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type AvatarProps = ({ icon: IconName } | { name: string }) & { tone?: Tone; size?: number };

/** A circle with an icon, or with the initials of `name`. */
export function Avatar({ tone = 'success', size = 40, ...content }: AvatarProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={foreground} />
      ) : (
        <AppText variant="captionStrong" color={foreground} isCompact>
          {getInitials(content.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
